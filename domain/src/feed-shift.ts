import type { FeedShift } from './api/feed';
import type { Shift } from './api/shift';
import { haversineKm, type Point } from './geo';
import { siteDate } from './site-time';
import { epochMs, overlaps, type TimeRange } from './time';

export const MAX_SIMILAR_SHIFTS = 3;

/** Rounded to the metre. */
export function getFeedDistanceKm(origin: Point, site: Point): number {
  return Math.round(haversineKm(origin, site) * 1000) / 1000;
}

export function toFeedShift(shift: Shift, origin: Point): FeedShift {
  // In Node 20, a property after the spread makes this copy five times slower.
  return { distanceKm: getFeedDistanceKm(origin, shift.site), ...shift };
}

/** Picks alternatives to `target` that overlap no held shift: same day first, then same role, then closest start. */
export function selectSimilarShifts(
  target: Shift,
  candidates: FeedShift[],
  heldRanges: TimeRange[],
): FeedShift[] {
  const targetDate = siteDate(target.startAt, target.site.timeZone);
  return candidates
    .filter((shift) => shift.id !== target.id && !heldRanges.some((range) => overlaps(range, shift)))
    .map((shift) => ({
      shift,
      dateRank: siteDate(shift.startAt, shift.site.timeZone) === targetDate ? 0 : 1,
      roleRank: shift.roleId === target.roleId ? 0 : 1,
      startGapMs: Math.abs(epochMs(shift.startAt) - epochMs(target.startAt)),
    }))
    .sort((a, b) => a.dateRank - b.dateRank || a.roleRank - b.roleRank || a.startGapMs - b.startGapMs)
    .slice(0, MAX_SIMILAR_SHIFTS)
    .map(({ shift }) => shift);
}
