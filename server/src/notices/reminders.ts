import { REMINDER_LEAD_MS } from '@relevo/domain/notices/delivery';
import { labelOf } from '@relevo/domain/shift-label';
import { shifted } from '@relevo/domain/time';
import { sql } from 'kysely';
import { selectBookings, type BookingViewRow } from '../bookings/booking-view';
import type { Context } from '../context';
import { transact, type Tx } from '../db/transaction';
import { processAllBatches } from '../jobs/batches';
import { toShift } from '../shifts/shift-view';
import { notifyMany } from './notify';

const BATCH_SIZE = 500;

type ReminderKind = keyof typeof REMINDER_LEAD_MS;

function lockDueBookings({ db, now }: Tx, kind: ReminderKind): Promise<BookingViewRow[]> {
  const leadMs = REMINDER_LEAD_MS[kind];
  // After downtime, a booking that is already due its 2 h reminder skips the 26 h one.
  const minLeadMs = kind === 'reminder_day' ? REMINDER_LEAD_MS.reminder_soon : 0;
  return (
    selectBookings(db)
      .where('bookings.status', '=', 'booked')
      .where('bookings.startAt', '>', shifted(now, minLeadMs))
      .where('bookings.startAt', '<=', shifted(now, leadMs))
      // A booking made after the reminder's due time has just had its confirmation.
      .where(sql<boolean>`bookings.start_at - bookings.booked_at >= ${leadMs} * interval '1 millisecond'`)
      .where(
        sql<boolean>`not exists (
          select from booking_reminders sent
          where sent.start_at = bookings.start_at and sent.booking_id = bookings.id and sent.kind = ${kind}
        )`,
      )
      // Skips a booking that is being cancelled or moved. The next run reads its new state.
      .forNoKeyUpdate('bookings')
      .skipLocked()
      .limit(BATCH_SIZE)
      .execute()
  );
}

async function createReminderBatch(tx: Tx, kind: ReminderKind): Promise<number> {
  const dueRows = await lockDueBookings(tx, kind);
  if (dueRows.length === 0) return 0;
  const insertedRows = await tx.db
    .insertInto('bookingReminders')
    .values(dueRows.map(({ bookingId, startAt }) => ({ bookingId, startAt, kind })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('bookingId')
    .execute();
  // Another process may have committed the same reminder after this statement's snapshot was taken.
  const insertedIds = new Set(insertedRows.map((row) => row.bookingId));
  await notifyMany(
    tx,
    dueRows
      .filter((row) => insertedIds.has(row.bookingId))
      .map((row) => ({
        userId: row.userId,
        kind,
        values: { bookingId: row.bookingId, shift: labelOf(toShift(row)), freeCancel: row.freeCancel },
      })),
  );
  return insertedRows.length;
}

export async function createReminders(ctx: Context): Promise<void> {
  await processAllBatches(BATCH_SIZE, () => transact(ctx, (tx) => createReminderBatch(tx, 'reminder_soon')));
  await processAllBatches(BATCH_SIZE, () => transact(ctx, (tx) => createReminderBatch(tx, 'reminder_day')));
  await ctx.db.deleteFrom('bookingReminders').where('startAt', '<', ctx.clock.now()).execute();
}
