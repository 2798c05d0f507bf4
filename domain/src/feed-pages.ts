import type { Page } from './api/common';
import type { FeedShift } from './api/feed';
import { epochMs, type Instant } from './time';

const ROW_COUNT_ABOVE = 10;
const ROW_COUNT_BELOW = 20;
const MAX_NEARBY_PAGE_COUNT = 2;

/** The end of the preceding pages. */
export interface PageStart {
  cursor: string | null;
  previousShift?: FeedShift;
}

/** Compares by the feed's order. Every shift sorts after `undefined`. */
export function isSortedAfter(a: FeedShift, b: FeedShift | undefined): boolean {
  if (!b) return true;
  return a.startAt === b.startAt ? a.id > b.id : a.startAt > b.startAt;
}

/** Returns the one or two pages that hold the rows around `firstVisibleShift`. */
export function findNearbyPages<FeedPage extends Page<FeedShift>>(
  pages: FeedPage[],
  firstVisibleShift: FeedShift | undefined,
  now: Instant,
): FeedPage[] {
  if (!firstVisibleShift) return pages.slice(0, 1);

  // A shift that has started has no row.
  const nowIso = new Date(epochMs(now)).toISOString();
  const getRows = (page: FeedPage): FeedShift[] => page.items.filter((shift) => shift.startAt > nowIso);
  const visibleIndex = pages.flatMap(getRows).filter((row) => isSortedAfter(firstVisibleShift, row)).length;
  if (visibleIndex < ROW_COUNT_ABOVE) return pages.slice(0, 1);

  const nearbyPages: FeedPage[] = [];
  let startIndex = 0;
  for (const page of pages) {
    const endIndex = startIndex + getRows(page).length;
    if (endIndex > visibleIndex - ROW_COUNT_ABOVE && startIndex < visibleIndex + ROW_COUNT_BELOW) {
      nearbyPages.push(page);
    }
    startIndex = endIndex;
  }
  return nearbyPages.slice(0, MAX_NEARBY_PAGE_COUNT);
}

/** Returns `page` without the shifts that a refetch has moved to an earlier page. */
export function removeOverlap<FeedPage extends Page<FeedShift>>(
  page: FeedPage,
  { previousShift, cursor }: PageStart,
): FeedPage {
  const items = page.items.filter((shift) => isSortedAfter(shift, previousShift));
  return { ...page, items, nextCursor: items.length > 0 ? page.nextCursor : cursor };
}

/** Skips the pages that `removeOverlap` has emptied. */
export function findLastShift(pages: Page<FeedShift>[]): FeedShift | undefined {
  const nonEmptyPages = pages.filter((page) => page.items.length > 0);
  return nonEmptyPages.at(-1)?.items.at(-1);
}
