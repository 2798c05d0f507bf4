import type { FeedShift } from '@relevo/domain/api/feed';
import { mergePinnedShifts } from '@relevo/domain/pinned-shifts';
import { expect, test } from 'vitest';

/** The shifts have the same start, so they sort by id. */
function createShifts(...ids: string[]) {
  return ids.map((id) => ({ id, startAt: '2027-01-11T15:00:00.000Z', version: 1 }) as FeedShift);
}

function mergePage(displayedShifts: FeedShift[], items: FeedShift[], nextCursor: string | null) {
  return mergePinnedShifts(displayedShifts, items, { items, nextCursor });
}

test('a displayed shift is replaced by its fetched version', () => {
  const [shift] = createShifts('a');
  expect(mergePage([shift], [{ ...shift, version: 2 }], null).shifts).toMatchObject([{ version: 2 }]);
});

test('a shift that sorts between displayed rows is deferred', () => {
  expect(mergePage(createShifts('a', 'c'), createShifts('a', 'b', 'c'), null)).toMatchObject({
    shifts: createShifts('a', 'c'),
    deferredShifts: createShifts('b'),
  });
});

test('the next page is appended', () => {
  expect(mergePage(createShifts('a'), createShifts('a', 'b'), null).shifts).toEqual(createShifts('a', 'b'));
});

test('a shift that is no longer listed keeps its row', () => {
  expect(mergePage(createShifts('a', 'b'), createShifts('b'), 'next')).toMatchObject({
    shifts: createShifts('a', 'b'),
    delistedIds: new Set(['a']),
  });
});

test('a shift that may have moved to the next page is not delisted', () => {
  expect(mergePage(createShifts('b', 'c'), createShifts('a', 'b'), 'next').delistedIds.size).toBe(0);
});
