import { sumShiftCounts } from '@relevo/domain/day-counts';
import { MAX_RADIUS_KM } from '@relevo/domain/fields/profile';
import type { FeedFilters } from '@relevo/domain/visibility';
import { useQuery } from '@tanstack/react-query';
import { fetchDayCounts } from '@/services/feed.service';
import { useFeedCriteria } from './useFeedCriteria';

const RADIUS_STEP_KM = 10;

interface WiderRadius {
  radiusKm: number;
  /** Undefined while loading, after a failure, and if the radius is already at its maximum. */
  shiftCount?: number;
}

function getNextRadiusKm(radiusKm: number): number {
  return Math.min(MAX_RADIUS_KM, (Math.floor(radiusKm / RADIUS_STEP_KM) + 1) * RADIUS_STEP_KM);
}

async function findWiderRadius(filters: FeedFilters, currentRadiusKm: number): Promise<WiderRadius> {
  let radiusKm = currentRadiusKm;
  let shiftCount = 0;
  while (shiftCount === 0 && radiusKm < MAX_RADIUS_KM) {
    radiusKm = getNextRadiusKm(radiusKm);
    const dayCounts = await fetchDayCounts({ ...filters, radiusKm });
    shiftCount = sumShiftCounts(dayCounts.items);
  }
  return { radiusKm, shiftCount };
}

/** For an empty feed, returns the smallest radius step that has shifts, or the maximum radius if none has. */
export function useWiderRadius(filters: FeedFilters): WiderRadius {
  const criteria = useFeedCriteria(filters);
  const { data } = useQuery({
    queryKey: ['shifts', 'wider-radius', criteria],
    queryFn: () => findWiderRadius(filters, criteria.radiusKm),
    enabled: criteria.radiusKm < MAX_RADIUS_KM,
  });
  return data ?? { radiusKm: getNextRadiusKm(criteria.radiusKm) };
}
