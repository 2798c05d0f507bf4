import type { Wording } from './wording';

/** Lowest first. */
export const TIERS = ['new', 'trusted', 'top'] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_NAMES: Record<Tier, Wording> = {
  new: { en: 'New', es: 'Nuevo' },
  trusted: { en: 'Trusted', es: 'Confiable' },
  top: { en: 'Top', es: 'Estrella' },
};

export interface Standing {
  completedCount: number;
  /** Unrounded: 3.96 is not 4.0. */
  ratingAvg: number;
  reliability: number;
}

export const TIER_REQUIREMENTS: Record<Tier, Standing> = {
  new: { completedCount: 0, ratingAvg: 0, reliability: 0 },
  trusted: { completedCount: 5, ratingAvg: 4, reliability: 80 },
  top: { completedCount: 25, ratingAvg: 4.5, reliability: 90 },
};

export const STARTING_RELIABILITY = 80;
export const RELIABILITY_CHANGE = { completed: 2, late_cancel: -10, no_show: -20 } as const;

export const LEDGER_REASONS = ['completed', 'late_cancel', 'no_show', 'review_upheld'] as const;
export type LedgerReason = (typeof LEDGER_REASONS)[number];

export const changedReliability = (reliability: number, change: number): number =>
  Math.min(100, Math.max(0, reliability + change));

export const averageRating = ({
  ratingSum,
  ratingCount,
}: {
  ratingSum: number;
  ratingCount: number;
}): number => (ratingCount === 0 ? 0 : ratingSum / ratingCount);

export const meetsTier = (tier: Tier, minimum: Tier): boolean =>
  TIERS.indexOf(tier) >= TIERS.indexOf(minimum);

function qualifies(standing: Standing, tier: Tier): boolean {
  const needed = TIER_REQUIREMENTS[tier];
  return (
    standing.completedCount >= needed.completedCount &&
    standing.ratingAvg >= needed.ratingAvg &&
    standing.reliability >= needed.reliability
  );
}

export function tierFor(standing: Standing): Tier {
  if (qualifies(standing, 'top')) return 'top';
  return qualifies(standing, 'trusted') ? 'trusted' : 'new';
}

/** Returns the reliability and tier of a worker with `standing` after a reliability `change`. */
export function applyReliabilityChange(
  standing: Standing,
  change: number,
): { reliability: number; tier: Tier } {
  const reliability = changedReliability(standing.reliability, change);
  return { reliability, tier: tierFor({ ...standing, reliability }) };
}

/** Cut, never rounded up, so that a shown "4.0" always meets a requirement of 4.0. */
export const shownRating = (ratingAvg: number): string => (Math.floor(ratingAvg * 10 + 1e-9) / 10).toFixed(1);
