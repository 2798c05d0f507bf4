import type { NearbySummaryRow } from '@relevo/domain/api/feed';
import type { SearchArea } from '@relevo/domain/visibility';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchNearbySummary } from '@/services/feed.service';

/** Counts the open shifts in `area` by role and tier. The previous area's rows remain while a new area loads. */
export function useNearbyShiftSummary(area: SearchArea | undefined): UseQueryResult<NearbySummaryRow[]> {
  return useQuery({
    queryKey: ['shifts', 'summary', area?.lat, area?.lng, area?.radiusKm],
    queryFn: area ? () => fetchNearbySummary(area) : skipToken,
    placeholderData: area ? keepPreviousData : undefined,
  });
}
