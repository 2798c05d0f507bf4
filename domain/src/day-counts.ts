import type { DayCount, DayCounts } from './api/feed';
import type { Shift } from './api/shift';
import type { ShiftPulse } from './live';
import { mergePulsesByShift } from './shift-pulse';
import { siteDate } from './site-time';
import { epochMs, type Instant } from './time';
import { isShiftVisible, type FeedCriteria } from './visibility';

export function sumShiftCounts(rows: readonly { shiftCount: number }[]): number {
  return rows.reduce((total, row) => total + row.shiftCount, 0);
}

interface FeedState {
  criteria: FeedCriteria;
  pulses: readonly ShiftPulse[];
  loadedShifts: readonly Shift[];
  now: Instant;
}

/**
 * Updates `counts` for shifts that have been posted, filled, reopened or started since `countedAt`.
 * Edits need a refetch, because their pulses do not hold the previous values.
 */
export function updateDayCounts(
  { items, countedAt }: DayCounts,
  { criteria, pulses, loadedShifts, now }: FeedState,
): DayCount[] {
  const countsByDate = new Map(items.map(({ date, shiftCount }) => [date, shiftCount]));
  function addToCount(date: string, delta: number): void {
    countsByDate.set(date, (countsByDate.get(date) ?? 0) + delta);
  }

  const laterPulses = mergePulsesByShift(
    pulses.filter((pulse) => pulse.changedAt > countedAt && pulse.change !== 'edited'),
  );
  for (const pulse of laterPulses) {
    const wasCounted =
      pulse.change === 'spots' && isShiftVisible({ ...pulse, status: 'open' }, criteria, countedAt);
    if (wasCounted) addToCount(pulse.localDate, -1);
    if (isShiftVisible(pulse, criteria, now)) addToCount(pulse.localDate, 1);
  }

  const updatedIds = new Set(laterPulses.map((pulse) => pulse.id));
  for (const { id, startAt, site } of loadedShifts) {
    const hasStartedSinceCount = startAt > countedAt && epochMs(startAt) <= epochMs(now);
    if (hasStartedSinceCount && !updatedIds.has(id)) addToCount(siteDate(startAt, site.timeZone), -1);
  }

  // Saved counts can be days old.
  const today = loadedShifts[0] ? siteDate(now, loadedShifts[0].site.timeZone) : '';
  return [...countsByDate]
    .map(([date, shiftCount]) => ({ date, shiftCount }))
    .filter(({ date, shiftCount }) => shiftCount > 0 && date >= today)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}
