import { sql } from 'kysely';
import type { Context } from '../context';
import { processAllBatches } from '../jobs/batches';

const BATCH_SIZE = 500;

/** Returns the number of shifts completed. Locked shifts are skipped, so the statement cannot deadlock. */
async function completeShiftBatch({ db, clock }: Context): Promise<number> {
  const now = clock.now();
  // The start_at condition is implied by end_at; it bounds the index scan.
  const { numAffectedRows } = await sql`
    update shifts set status = 'completed'
    where id = any(array(
      select id from shifts
      where status in ('open', 'full') and start_at < ${now} and end_at <= ${now}
        and not exists (
          select from bookings
          where bookings.shift_id = shifts.id and bookings.status in ('booked', 'checked_in', 'submitted')
        )
      order by start_at
      limit ${BATCH_SIZE}
      for no key update skip locked
    ))`.execute(db);
  return Number(numAffectedRows);
}

/** Completes every shift that has ended and has no unsettled booking. */
export async function completeShifts(ctx: Context): Promise<void> {
  await processAllBatches(BATCH_SIZE, async () => {
    const rowCount = await completeShiftBatch(ctx);
    if (rowCount > 0) ctx.signals.ops('ops-shifts', 'ops-today');
    return rowCount;
  });
}
