import type { Db } from '../db/tables';

/** Counts submitted timesheets, plus bookings that started by `now` and have no check-in. */
export async function countWaitingTimesheets(db: Db, now: Date): Promise<number> {
  const { rowCount } = await db
    .selectFrom('bookings')
    .select((eb) => eb.fn.countAll<number>().as('rowCount'))
    .where((eb) =>
      eb.or([eb('status', '=', 'submitted'), eb('status', '=', 'booked').and('startAt', '<=', now)]),
    )
    .executeTakeFirstOrThrow();
  return rowCount;
}
