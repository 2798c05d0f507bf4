import { haversineKm, type Point } from '@relevo/domain/geo';
import { useMe } from './useMe';

/** Kilometres from the worker's home to `point`, or null if the account has no home location. */
export function useDistanceFromHome(point: Point): number | null {
  const { lat, lng } = useMe();
  return lat === null || lng === null ? null : haversineKm({ lat, lng }, point);
}
