import type { NearbySummaryRow } from './api/feed';
import { sumShiftCounts } from './day-counts';
import { formatShortMoney } from './format';
import { meetsTier, type Tier } from './reputation';
import type { RoleId } from './roles';
import type { Locale } from './wording';

interface ShiftDemand {
  shiftCount: number;
  minRateCents: number;
  maxRateCents: number;
}

/** Totals the `rows` that `tier` can book, for `roleId` or for every role. Returns null when there are none. */
export function summarizeDemand(rows: NearbySummaryRow[], tier: Tier, roleId?: RoleId): ShiftDemand | null {
  const matchingRows = rows
    .filter((row) => meetsTier(tier, row.minTier))
    .filter((row) => roleId === undefined || row.roleId === roleId);
  if (matchingRows.length === 0) return null;
  return {
    shiftCount: sumShiftCounts(matchingRows),
    minRateCents: Math.min(...matchingRows.map((row) => row.minRateCents)),
    maxRateCents: Math.max(...matchingRows.map((row) => row.maxRateCents)),
  };
}

/** Returns the roles that have shifts `tier` can book, in descending order of shift count. */
export function rankRolesByDemand(rows: NearbySummaryRow[], tier: Tier): RoleId[] {
  const countShifts = (roleId: RoleId): number => summarizeDemand(rows, tier, roleId)?.shiftCount ?? 0;
  const roleIds = [...new Set(rows.map((row) => row.roleId))];
  return roleIds
    .filter((roleId) => countShifts(roleId) > 0)
    .sort((first, second) => countShifts(second) - countShifts(first));
}

/** "$16–$28", or "$18" when every shift pays the same rate. */
export function formatRateRange({ minRateCents, maxRateCents }: ShiftDemand, locale: Locale): string {
  const maxRate = formatShortMoney(maxRateCents, locale);
  return minRateCents === maxRateCents ? maxRate : `${formatShortMoney(minRateCents, locale)}–${maxRate}`;
}
