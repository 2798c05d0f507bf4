import { sumShiftCounts } from '@relevo/domain/day-counts';
import type { FeedFilters } from '@relevo/domain/visibility';
import { useQuery } from '@tanstack/react-query';
import { fetchDayCounts } from '@/services/feed.service';
import { useFeedCriteria } from './useFeedCriteria';

/** Returns how many shifts match `filters`, or undefined while loading and after a failure. */
export function useShiftCount(filters: FeedFilters): number | undefined {
  const { data } = useQuery({
    queryKey: ['shifts', 'count', useFeedCriteria(filters)],
    queryFn: () => fetchDayCounts(filters),
    staleTime: 0,
  });
  return data && sumShiftCounts(data.items);
}
