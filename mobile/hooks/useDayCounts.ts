import type { DayCount, FeedShift } from '@relevo/domain/api/feed';
import { updateDayCounts } from '@relevo/domain/day-counts';
import type { FeedFilters } from '@relevo/domain/visibility';
import { useQuery } from '@tanstack/react-query';
import { fetchDayCounts } from '@/services/feed.service';
import { useShiftPulses } from '@/state/shift-pulses';
import { useFeedCriteria } from './useFeedCriteria';

interface DayCountsResult {
  /** Undefined while loading and after a failure. */
  days: DayCount[] | undefined;
  isPending: boolean;
}

/** Returns the feed's count for each day, kept current without requests. */
export function useDayCounts(filters: FeedFilters, loadedShifts: FeedShift[], now: number): DayCountsResult {
  const criteria = useFeedCriteria(filters);
  const pulses = useShiftPulses((state) => state.pulses);
  const { data, isPending } = useQuery({
    queryKey: ['shifts', 'day-counts', criteria],
    queryFn: () => fetchDayCounts(filters),
    meta: { saved: true },
  });
  return { days: data && updateDayCounts(data, { criteria, pulses, loadedShifts, now }), isPending };
}
