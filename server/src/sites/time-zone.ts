import type { Point } from '@relevo/domain/geo';
import { find, setCache } from 'geo-tz';

export function findTimeZone({ lat, lng }: Point): string {
  const [timeZone] = find(lat, lng);
  // geo-tz caches decoded boundary polygons without a size limit. Resetting the cache releases them.
  setCache();
  if (!timeZone) throw new Error('geo-tz returned no time zone for a valid lat and lng');
  return timeZone;
}
