import { listCellsAround, type Point } from '@relevo/domain/geo';
import type { ShiftLabel } from '@relevo/domain/shift-label';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import type { Tx } from '../db/transaction';
import { buildDistanceKmSql } from '../feed/distance-sql';

export interface AlertSubscriber extends Point {
  userId: string;
  postcode: string;
  radiusKm: number;
}

/** The number of new shifts that fit a worker, and the earliest of them. */
export interface AlertMatch extends Omit<ShiftLabel, 'startAt' | 'endAt'> {
  userId: string;
  shiftCount: number;
  startAt: Date;
  endAt: Date;
}

const IS_SUBSCRIBED = sql`shift_alerts and postcode is not null and deletion_requested_at is null`;

const DISTANCE_KM = sql.raw(
  buildDistanceKmSql({ lat: 'worker.lat', lng: 'worker.lng' }, { lat: 'shifts.lat', lng: 'shifts.lng' }),
);

/** Creates a cursor at `initialPosition` for each new subscriber, and deletes those of former subscribers. */
export async function syncAlertCursors(db: Db, initialPosition: Date): Promise<void> {
  await sql`
    delete from shift_alert_cursors
    where not exists (select from users where id = user_id and ${IS_SUBSCRIBED})`.execute(db);
  await sql`
    insert into shift_alert_cursors (user_id, checked_through, next_check_at)
    select id, ${initialPosition}, ${initialPosition} from users
    where ${IS_SUBSCRIBED} and not exists (select from shift_alert_cursors where user_id = users.id)
    order by id
    on conflict do nothing`.execute(db);
}

/** Locks the cursors that are due, so that a concurrent sweep skips these workers. */
export async function lockDueSubscribers({ db, now }: Tx, limit: number): Promise<AlertSubscriber[]> {
  const { rows } = await sql<AlertSubscriber>`
    select user_id, postcode, lat, lng, radius_km
    from shift_alert_cursors, lateral (
      -- "offset 0" prevents a join that, with stale statistics, reads every subscriber for each batch.
      select postcode, lat, lng, radius_km from users where id = user_id and ${IS_SUBSCRIBED} offset 0
    ) subscriber
    where next_check_at <= ${now}
    order by next_check_at limit ${limit}
    for update of shift_alert_cursors skip locked`.execute(db);
  return rows;
}

/**
 * Matches the shifts created between each subscriber's cursor and `createdThrough`. A shift fits when it is visible
 * in their feed, lies within their week mask (if they set one) and overlaps none of their bookings.
 */
export async function findAlertMatches(
  { db, now }: Tx,
  subscribers: AlertSubscriber[],
  createdThrough: Date,
): Promise<AlertMatch[]> {
  const areas = subscribers.map((subscriber) => ({
    id: subscriber.userId,
    cells: listCellsAround(subscriber, subscriber.radiusKm),
  }));
  const { rows } = await sql<AlertMatch>`
    with worker as materialized (
      select users.id, area.cells, lat, lng, radius_km, tier, week_mask,
        (select checked_through from shift_alert_cursors where user_id = users.id),
        array(select role_id from verifications where user_id = users.id and status = 'approved') role_ids,
        array(
          select tstzrange(start_at, end_at) from bookings
          where user_id = users.id and start_at > ${now}::timestamptz - interval '1 day'
            and status in ('booked', 'checked_in')
        ) booked_ranges
      from jsonb_to_recordset(${JSON.stringify(areas)}) as area(id uuid, cells int[])
      join users on users.id = area.id
    )
    select worker.id user_id, earliest.* from worker, lateral (
      select count(*) over () shift_count, shifts.id shift_id, role_id, start_at, end_at,
        (select name from sites where sites.id = site_id) site_name,
        (select time_zone from sites where sites.id = site_id)
      from shifts
      where status = 'open' and cell = any(worker.cells)
        and created_at > worker.checked_through and created_at <= ${createdThrough}
        and start_at > ${now} and min_tier <= worker.tier
        -- array_position is not indexable. With "= any" the planner may scan every open shift in shifts_feed.
        and array_position(worker.role_ids, role_id) is not null
        and (worker.week_mask = 0 or shifts.week_mask & worker.week_mask = shifts.week_mask)
        and not tstzrange(start_at, end_at) && any(worker.booked_ranges)
        and ${DISTANCE_KM} <= worker.radius_km
      order by start_at, shifts.id limit 1
    ) earliest`.execute(db);
  return rows;
}

export async function updateAlertCursors(
  { db }: Tx,
  workers: { userId: string }[],
  columns: { nextCheckAt: Date; checkedThrough?: Date },
): Promise<void> {
  const userIds = workers.map((worker) => worker.userId);
  await db
    .updateTable('shiftAlertCursors')
    .set(columns)
    .where(sql<boolean>`user_id = any(${userIds})`)
    .execute();
}
