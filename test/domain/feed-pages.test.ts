import type { FeedShift } from '@relevo/domain/api/feed';
import { findLastShift, findNearbyPages, removeOverlap } from '@relevo/domain/feed-pages';
import { HOUR_MS } from '@relevo/domain/time';
import { expect, test } from 'vitest';

const PAGE_SIZE = 30;
const NOW_MS = Date.parse('2027-01-07T12:00:00Z');

/** Shift `index` starts `index + 1` hours after NOW_MS. */
function createShift(index: number) {
  return {
    id: `shift-${index}`,
    startAt: new Date(NOW_MS + (index + 1) * HOUR_MS).toISOString(),
  } as FeedShift;
}

function createPage(pageIndex: number) {
  const items = Array.from({ length: PAGE_SIZE }, (_, index) => createShift(pageIndex * PAGE_SIZE + index));
  return { pageIndex, items, nextCursor: 'next' };
}

const PAGES = Array.from({ length: 10 }, (_, pageIndex) => createPage(pageIndex));

function findNearbyIndexes(pages: typeof PAGES, visibleIndex: number, nowMs = NOW_MS) {
  return findNearbyPages(pages, createShift(visibleIndex), nowMs).map((page) => page.pageIndex);
}

test.each([
  { visibleIndex: 0, expectedIndexes: [0] },
  { visibleIndex: 11, expectedIndexes: [0, 1] },
  { visibleIndex: 150, expectedIndexes: [4, 5] },
  { visibleIndex: 170, expectedIndexes: [5, 6] },
  { visibleIndex: 999, expectedIndexes: [9] },
])('row $visibleIndex is near pages $expectedIndexes', ({ visibleIndex, expectedIndexes }) => {
  expect(findNearbyIndexes(PAGES, visibleIndex)).toEqual(expectedIndexes);
});

test('only the first page is nearby before any row is visible', () => {
  expect(findNearbyPages(PAGES, undefined, NOW_MS)).toEqual([PAGES[0]]);
});

test('the first page is nearby once every shift above the viewport has started', () => {
  expect(findNearbyIndexes(PAGES, 150, NOW_MS + 150 * HOUR_MS)).toEqual([0]);
});

test('a run of emptied pages is refetched one page at a time', () => {
  const pages = [PAGES[0], ...PAGES.slice(1).map((page) => ({ ...page, items: [] }))];
  expect(findNearbyIndexes(pages, 25)).toEqual([0, 1]);
});

test('a cached page loses the shifts that the previous page now holds', () => {
  const page = removeOverlap(PAGES[1], { previousShift: createShift(57), cursor: 'after-57' });
  expect(page.items).toEqual([createShift(58), createShift(59)]);
});

test('an emptied page continues from the cursor of the previous page', () => {
  const page = removeOverlap(PAGES[1], { previousShift: createShift(70), cursor: 'after-70' });
  expect(page).toMatchObject({ items: [], nextCursor: 'after-70' });
});

test('the last shift is found before an emptied page', () => {
  expect(findLastShift([PAGES[0], { items: [], nextCursor: 'next' }])).toEqual(createShift(29));
});
