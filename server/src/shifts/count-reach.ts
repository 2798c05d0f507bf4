import type { Reach, ReachQuery } from '@relevo/domain/api/ops-shifts';
import { MAX_RADIUS_KM } from '@relevo/domain/fields/profile';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { buildDistanceKmSql } from '../feed/distance-sql';
import { readSite } from '../sites/site-view';

/** Rounded down from 111.2, so that the bounding box always contains the circle. */
const KM_PER_DEGREE = 111;

const DISTANCE_KM_SQL = buildDistanceKmSql(
  { lat: 'site.lat', lng: 'site.lng' },
  { lat: 'users.lat', lng: 'users.lng' },
);

/** Counts the workers who are verified for `roleId` and whose own travel radius includes the site. */
export async function countReachableWorkers(db: Db, { siteId, roleId }: ReachQuery): Promise<Reach> {
  const { lat, lng } = await readSite(db, siteId);
  const latDelta = MAX_RADIUS_KM / KM_PER_DEGREE;
  const lngDelta = latDelta / Math.cos((lat * Math.PI) / 180);
  return db
    .selectFrom('users')
    .crossJoin(sql`(select ${lat}::float8 lat, ${lng}::float8 lng)`.as('site'))
    .innerJoin('verifications', 'verifications.userId', 'users.id')
    .select(({ fn }) => [
      fn.countAll<number>().as('new'),
      fn.countAll<number>().filterWhere('users.tier', '>=', 'trusted').as('trusted'),
      fn.countAll<number>().filterWhere('users.tier', '>=', 'top').as('top'),
    ])
    .where('verifications.roleId', '=', roleId)
    .where('verifications.status', '=', 'approved')
    .where('users.deletionRequestedAt', 'is', null)
    .where((eb) => eb.between('users.lat', lat - latDelta, lat + latDelta))
    .where((eb) => eb.between('users.lng', lng - lngDelta, lng + lngDelta))
    .where('users.radiusKm', '>=', sql.raw<number>(DISTANCE_KM_SQL))
    .executeTakeFirstOrThrow();
}
