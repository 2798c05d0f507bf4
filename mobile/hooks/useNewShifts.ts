import type { ShiftPulse } from '@relevo/domain/live';
import { findNewShifts } from '@relevo/domain/shift-pulse';
import { useShiftPulses } from '@/state/shift-pulses';
import type { Feed } from './useFeed';

/** Returns the shifts that have been posted or reopened since `feed` was loaded. It makes no request. */
export function useNewShifts({ query, criteria, shifts }: Feed, now: number): ShiftPulse[] {
  const pulses = useShiftPulses((state) => state.pulses);
  const firstPage = query.data?.pages[0];
  if (!firstPage) return [];
  const laterPulses = pulses.filter((pulse) => pulse.changedAt > firstPage.lastPulseAt);
  return findNewShifts(laterPulses, { shifts, hasNextPage: query.hasNextPage }, criteria, now);
}
