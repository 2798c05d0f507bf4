import type { Db } from '@relevo/server/db/tables';
import { sql } from 'kysely';
import type { Answer } from './api-client';

/** Counts responses by error code, with successes under `ok`. */
export function countOutcomes(responses: Answer[]) {
  const counts: Record<string, number> = {};
  for (const { status, body } of responses) {
    const outcome = status === 200 ? 'ok' : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export async function findBookedUserIds(db: Db, shiftId: string) {
  const bookings = await db
    .selectFrom('bookings')
    .select('userId')
    .where('shiftId', '=', shiftId)
    .where('status', '=', 'booked')
    .execute();
  return bookings.map(({ userId }) => userId).sort();
}

/** Returns one row for each violation of a booking invariant. */
export async function findInvariantViolations(db: Db) {
  const { rows } = await sql<{ violation: string; id: string }>`
    with active_bookings as (
      select bookings.id, user_id, shift_id, shifts.start_at, shifts.end_at
      from bookings join shifts on shifts.id = shift_id where bookings.status = 'booked'
    )
    select 'count_drift' as violation, id from shifts
    where booked_count <> (select count(*) from active_bookings where shift_id = shifts.id)
    union all
    select 'overbooked', id from shifts
    where headcount < (select count(*) from active_bookings where shift_id = shifts.id)
    union all
    select 'wrong_status', id from shifts where (status = 'full') <> (booked_count = headcount)
    union all
    select 'overlap', a.id from active_bookings a join active_bookings b
      on a.user_id = b.user_id and a.id < b.id and a.start_at < b.end_at and b.start_at < a.end_at
    union all
    select 'booked_and_waitlisted', active_bookings.id
    from active_bookings join waitlist_entries using (user_id, shift_id)
  `.execute(db);
  return rows;
}

/** Counts the calls of `create_bookings` that are waiting for a lock. */
export async function countBlockedWrites(db: Db) {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like '%create_bookings%'
  `.execute(db);
  return rows.length;
}
