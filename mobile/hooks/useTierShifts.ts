import { sumShiftCounts } from '@relevo/domain/day-counts';
import type { Tier } from '@relevo/domain/reputation';
import { useHomeShiftSummary } from './useHomeShiftSummary';
import { useMe } from './useMe';

interface TierShifts {
  shiftCount: number;
  maxRateCents: number;
}

/** Counts the nearby open shifts in the worker's roles that require exactly `tier`. Undefined until loaded. */
export function useTierShifts(tier: Tier): TierShifts | undefined {
  const { roleIds } = useMe();
  const { data: rows } = useHomeShiftSummary();
  if (!rows) return undefined;
  const tierRows = rows.filter((row) => row.minTier === tier && roleIds.includes(row.roleId));
  return {
    shiftCount: sumShiftCounts(tierRows),
    maxRateCents: Math.max(0, ...tierRows.map((row) => row.maxRateCents)),
  };
}
