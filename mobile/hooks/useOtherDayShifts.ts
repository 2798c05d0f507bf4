import type { FeedShift } from '@relevo/domain/api/feed';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchOtherDayShifts } from '@/services/feed.service';

export function useOtherDayShifts(shiftId: string): UseQueryResult<FeedShift[]> {
  return useQuery({
    queryKey: ['shifts', 'related', 'other-days', shiftId],
    queryFn: () => fetchOtherDayShifts(shiftId),
    staleTime: 0,
  });
}
