import type { NearbySummaryRow } from '@relevo/domain/api/feed';
import { resolveSearchArea } from '@relevo/domain/visibility';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMe } from './useMe';
import { useNearbyShiftSummary } from './useNearbyShiftSummary';

/** The summary of open shifts within the signed-in worker's saved radius. */
export function useHomeShiftSummary(): UseQueryResult<NearbySummaryRow[]> {
  return useNearbyShiftSummary(resolveSearchArea(useMe()));
}
