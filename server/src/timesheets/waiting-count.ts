import { sql } from 'kysely';
import type { Db } from '../db/tables';

/** Counts submitted timesheets, plus bookings that started by `now` and have no check-in. */
export async function countWaitingTimesheets(db: Db, now: Date): Promise<number> {
  // Separate counts are index-only scans. One count with OR is planned as a table scan.
  const total = sql<number>`
    (select count(*) from bookings where status = 'submitted')
    + (select count(*) from bookings where status = 'booked' and start_at <= ${now})`;
  const { rowCount } = await db.selectNoFrom(total.as('rowCount')).executeTakeFirstOrThrow();
  return rowCount;
}
