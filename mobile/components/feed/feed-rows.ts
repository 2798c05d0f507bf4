import type { FeedShift } from '@relevo/domain/api/feed';
import { siteDate } from '@relevo/domain/site-time';

export type FeedRow =
  | { type: 'heading'; id: string; date: string; timeZone: string }
  | { type: 'shift'; id: string; shift: FeedShift };

// Intl is slow on Hermes, and the rows are rebuilt for every page that loads.
const datesByShift = new WeakMap<FeedShift, string>();

function getShiftDate(shift: FeedShift): string {
  const date = datesByShift.get(shift) ?? siteDate(shift.startAt, shift.site.timeZone);
  datesByShift.set(shift, date);
  return date;
}

/** Returns the shifts that start after `now`, with a heading before each day. */
export function buildFeedRows(shifts: FeedShift[], now: number): FeedRow[] {
  const rows: FeedRow[] = [];
  // A shift that is rescheduled between two page requests can be on both pages.
  const listedIds = new Set<string>();
  let previousDate: string | undefined;
  for (const shift of shifts) {
    if (Date.parse(shift.startAt) <= now || listedIds.has(shift.id)) continue;
    const date = getShiftDate(shift);
    if (date !== previousDate) {
      rows.push({ type: 'heading', id: `heading-${shift.id}`, date, timeZone: shift.site.timeZone });
    }
    rows.push({ type: 'shift', id: shift.id, shift });
    listedIds.add(shift.id);
    previousDate = date;
  }
  return rows;
}
