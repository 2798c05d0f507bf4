import { sumShiftCounts } from '@relevo/domain/day-counts';
import type { Tier } from '@relevo/domain/reputation';
import { useMe } from './useMe';
import { useNearbyShiftSummary } from './useNearbyShiftSummary';

interface TierShifts {
  shiftCount: number;
  maxRateCents: number;
}

/** Counts the nearby open shifts in the worker's roles that require exactly `tier`. Undefined until loaded. */
export function useTierShifts(tier: Tier): TierShifts | undefined {
  const { lat, lng, radiusKm, roleIds } = useMe();
  const { data: rows } = useNearbyShiftSummary(
    lat === null || lng === null ? undefined : { lat, lng, radiusKm },
  );
  if (!rows) return undefined;
  const tierRows = rows.filter((row) => row.minTier === tier && roleIds.includes(row.roleId));
  return {
    shiftCount: sumShiftCounts(tierRows),
    maxRateCents: Math.max(0, ...tierRows.map((row) => row.maxRateCents)),
  };
}
