import type { Booking } from '@relevo/domain/api/booking';
import { AUTO_SUBMIT_DELAY_MS, isAutoSubmitDue } from '@relevo/domain/attendance';
import { shifted } from '@relevo/domain/time';
import { lockBooking } from '../bookings/locks';
import type { Context } from '../context';
import { transact, type Tx } from '../db/transaction';
import { recordHistory } from '../history/record';
import { getHistorySubject } from '../history/subject';
import { processAllBatches } from '../jobs/batches';
import { updateAttendance } from './update-attendance';

const BATCH_SIZE = 200;

/** Submits a `checked_in` booking at its scheduled end. The caller holds the booking's locks. */
export async function autoSubmitBooking(tx: Tx, booking: Booking): Promise<Booking> {
  await recordHistory(tx, {
    ...getHistorySubject(booking),
    actorId: null,
    action: 'auto_submitted',
    details: {},
  });
  return updateAttendance(tx, booking, {
    status: 'submitted',
    checkOutAt: new Date(booking.shift.endAt),
    autoSubmitted: true,
  });
}

async function findDueBookingIds({ db, clock }: Context): Promise<string[]> {
  const rows = await db
    .selectFrom('bookings')
    .innerJoin('shifts', 'shifts.id', 'bookings.shiftId')
    .select('bookings.id')
    .where('bookings.status', '=', 'checked_in')
    .where('shifts.endAt', '<=', shifted(clock.now(), -AUTO_SUBMIT_DELAY_MS))
    .limit(BATCH_SIZE)
    .execute();
  return rows.map((row) => row.id);
}

async function autoSubmitIfDue(tx: Tx, bookingId: string): Promise<void> {
  // Rechecked under the lock: the worker, operations or another process may have changed the booking.
  const booking = await lockBooking(tx, bookingId);
  if (booking.status === 'checked_in' && isAutoSubmitDue(booking.shift, tx.now)) {
    await autoSubmitBooking(tx, booking);
  }
}

export async function autoSubmitDueBookings(ctx: Context): Promise<void> {
  await processAllBatches(BATCH_SIZE, async () => {
    const bookingIds = await findDueBookingIds(ctx);
    for (const bookingId of bookingIds) await transact(ctx, (tx) => autoSubmitIfDue(tx, bookingId));
    return bookingIds.length;
  });
}
