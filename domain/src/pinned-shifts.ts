import type { Page } from './api/common';
import type { FeedShift } from './api/feed';
import { isSortedAfter } from './feed-pages';

export interface PinnedShifts {
  /** The rows to display. */
  shifts: FeedShift[];
  /** Displayed shifts that the server no longer lists. */
  delistedIds: ReadonlySet<string>;
  /** Fetched shifts that are not displayed, because inserting them would move a row. */
  deferredShifts: FeedShift[];
}

function isAfterPage(shift: FeedShift, page: Page<FeedShift> | undefined): boolean {
  if (!page?.nextCursor) return false;
  return isSortedAfter(shift, page.items.at(-1));
}

/**
 * Merges a fetched feed into `displayedShifts` without changing the index of any displayed row.
 * A missing shift that sorts after `lastFreshPage` is not delisted, because it may be on a later page.
 */
export function mergePinnedShifts(
  displayedShifts: FeedShift[],
  fetchedShifts: FeedShift[],
  lastFreshPage: Page<FeedShift> | undefined,
): PinnedShifts {
  const fetchedById = new Map(fetchedShifts.map((shift) => [shift.id, shift]));
  const displayedIds = new Set(displayedShifts.map((shift) => shift.id));
  const shifts: FeedShift[] = [];
  const delistedIds = new Set<string>();
  const deferredShifts: FeedShift[] = [];

  for (const shift of displayedShifts) {
    shifts.push(fetchedById.get(shift.id) ?? shift);
    if (!fetchedById.has(shift.id) && !isAfterPage(shift, lastFreshPage)) delistedIds.add(shift.id);
  }
  for (const shift of fetchedShifts) {
    if (displayedIds.has(shift.id)) continue;
    if (isSortedAfter(shift, displayedShifts.at(-1))) shifts.push(shift);
    else deferredShifts.push(shift);
  }
  return { shifts, delistedIds, deferredShifts };
}
