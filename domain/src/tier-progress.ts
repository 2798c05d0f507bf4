import { TIER_REQUIREMENTS, TIERS, type Standing, type Tier } from './reputation';

export interface RequirementProgress {
  metric: keyof Standing;
  current: number;
  required: number;
  isMet: boolean;
}

export interface TierProgress {
  nextTier: Tier;
  requirements: RequirementProgress[];
}

const METRICS = ['completedCount', 'ratingAvg', 'reliability'] as const;

/** Compares `worker` with the next tier's requirements. Returns null at the highest tier. */
export function getTierProgress(worker: Standing & { tier: Tier }): TierProgress | null {
  const nextTier = TIERS[TIERS.indexOf(worker.tier) + 1];
  if (!nextTier) return null;
  const requirements = METRICS.map((metric) => {
    const current = worker[metric];
    const required = TIER_REQUIREMENTS[nextTier][metric];
    return { metric, current, required, isMet: current >= required };
  });
  return { nextTier, requirements };
}
