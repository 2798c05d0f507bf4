import { EARTH_RADIUS_KM } from '@relevo/domain/geo';

/** SQL expressions in degrees: column names or placeholders, never request input. */
interface PointSql {
  lat: string;
  lng: string;
}

/** Returns the SQL equivalent of `haversineKm(from, to)`. In a Kysely query, wrap it in `sql.raw`. */
export function buildDistanceKmSql(from: PointSql, to: PointSql): string {
  return `(${2 * EARTH_RADIUS_KM} * asin(sqrt(least(1,
    sin(radians(${to.lat} - ${from.lat}) / 2) ^ 2 +
    cos(radians(${from.lat})) * cos(radians(${to.lat})) * sin(radians(${to.lng} - ${from.lng}) / 2) ^ 2
  ))))`;
}
