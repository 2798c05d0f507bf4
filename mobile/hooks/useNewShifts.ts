import type { FeedShift } from '@relevo/domain/api/feed';
import type { ShiftPulse } from '@relevo/domain/live';
import { findNewShifts } from '@relevo/domain/shift-pulse';
import { siteDate } from '@relevo/domain/site-time';
import { epochMs } from '@relevo/domain/time';
import { useShiftPulses } from '@/state/shift-pulses';
import type { Feed } from './useFeed';

export type NewShift = Pick<ShiftPulse, 'id' | 'startAt' | 'localDate'>;

function toNewShift({ id, startAt, site }: FeedShift): NewShift {
  return { id, startAt, localDate: siteDate(startAt, site.timeZone) };
}

/** Returns `deferredShifts` and the shifts that pulses have added since `feed` was fetched, by start time. */
export function useNewShifts(
  { query, criteria, shifts }: Feed,
  deferredShifts: FeedShift[],
  now: number,
): NewShift[] {
  const pulses = useShiftPulses((state) => state.pulses);
  const firstPage = query.data?.pages[0];
  if (!firstPage) return [];
  const laterPulses = pulses.filter((pulse) => pulse.changedAt > firstPage.lastPulseAt);
  const signalledShifts = findNewShifts(
    laterPulses,
    { shifts, hasNextPage: query.hasNextPage },
    criteria,
    now,
  );
  return [...deferredShifts.map(toNewShift), ...signalledShifts].sort(
    (a, b) => epochMs(a.startAt) - epochMs(b.startAt),
  );
}
