import type { FeedShift } from '@relevo/domain/api/feed';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchSimilarShifts } from '@/services/feed.service';

export function useSimilarShifts(shiftId: string): UseQueryResult<FeedShift[]> {
  return useQuery({
    queryKey: ['shifts', 'related', 'similar', shiftId],
    queryFn: () => fetchSimilarShifts(shiftId),
    // The rows are offered as bookable, so a cached result is never reused.
    gcTime: 0,
  });
}
