import type { FeedShift } from './api/feed';

export interface PinnedShifts {
  /** The rows to display. */
  shifts: FeedShift[];
  /** Displayed shifts that the server no longer lists. */
  delistedIds: ReadonlySet<string>;
  /** Fetched shifts that are not displayed, because inserting them would move a row. */
  deferredShifts: FeedShift[];
}

function isSortedAfter(a: FeedShift, b: FeedShift | undefined): boolean {
  if (!b) return true;
  return a.startAt === b.startAt ? a.id > b.id : a.startAt > b.startAt;
}

/** Merges a fetched feed into `displayedShifts` without changing the index of any displayed row. */
export function mergePinnedShifts(
  displayedShifts: FeedShift[],
  fetchedShifts: FeedShift[],
  hasNextPage: boolean,
): PinnedShifts {
  const fetchedById = new Map(fetchedShifts.map((shift) => [shift.id, shift]));
  const displayedIds = new Set(displayedShifts.map((shift) => shift.id));
  const shifts: FeedShift[] = [];
  const delistedIds = new Set<string>();
  const deferredShifts: FeedShift[] = [];

  for (const shift of displayedShifts) {
    shifts.push(fetchedById.get(shift.id) ?? shift);
    const mayBeOnLaterPage = hasNextPage && isSortedAfter(shift, fetchedShifts.at(-1));
    if (!fetchedById.has(shift.id) && !mayBeOnLaterPage) delistedIds.add(shift.id);
  }
  for (const shift of fetchedShifts) {
    if (displayedIds.has(shift.id)) continue;
    if (isSortedAfter(shift, displayedShifts.at(-1))) shifts.push(shift);
    else deferredShifts.push(shift);
  }
  return { shifts, delistedIds, deferredShifts };
}
