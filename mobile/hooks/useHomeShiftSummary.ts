import type { NearbySummaryRow } from '@relevo/domain/api/feed';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMe } from './useMe';
import { useNearbyShiftSummary } from './useNearbyShiftSummary';

/** The summary of open shifts within the signed-in worker's saved radius. */
export function useHomeShiftSummary(): UseQueryResult<NearbySummaryRow[]> {
  const { lat, lng, radiusKm } = useMe();
  const hasHome = lat !== null && lng !== null;
  return useNearbyShiftSummary(hasHome ? { lat, lng, radiusKm } : undefined);
}
