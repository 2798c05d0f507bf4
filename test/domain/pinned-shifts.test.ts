import type { FeedShift } from '@relevo/domain/api/feed';
import { mergePinnedShifts } from '@relevo/domain/pinned-shifts';
import { expect, test } from 'vitest';

/** The shifts have the same start, so they sort by id. */
function createShifts(...ids: string[]) {
  return ids.map((id) => ({ id, startAt: '2027-01-11T15:00:00.000Z', version: 1 }) as FeedShift);
}

test('a displayed shift is replaced by its fetched version', () => {
  const [shift] = createShifts('a');
  expect(mergePinnedShifts([shift], [{ ...shift, version: 2 }], false).shifts).toMatchObject([
    { version: 2 },
  ]);
});

test('a shift that sorts between displayed rows is deferred', () => {
  expect(mergePinnedShifts(createShifts('a', 'c'), createShifts('a', 'b', 'c'), false)).toMatchObject({
    shifts: createShifts('a', 'c'),
    deferredShifts: createShifts('b'),
  });
});

test('the next page is appended', () => {
  expect(mergePinnedShifts(createShifts('a'), createShifts('a', 'b'), false).shifts).toEqual(
    createShifts('a', 'b'),
  );
});

test('a shift that is no longer listed keeps its row', () => {
  expect(mergePinnedShifts(createShifts('a', 'b'), createShifts('b'), true)).toMatchObject({
    shifts: createShifts('a', 'b'),
    delistedIds: new Set(['a']),
  });
});

test('a shift that may have moved to the next page is not delisted', () => {
  expect(mergePinnedShifts(createShifts('b', 'c'), createShifts('a', 'b'), true).delistedIds.size).toBe(0);
});
