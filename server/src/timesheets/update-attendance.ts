import type { Booking } from '@relevo/domain/api/booking';
import type { Updateable } from 'kysely';
import { readBooking } from '../bookings/booking-view';
import type { Tables } from '../db/tables';
import type { Tx } from '../db/transaction';

/** Writes `changes` and invalidates the screens that display them. The caller holds the booking's locks. */
export async function updateAttendance(
  tx: Tx,
  booking: Booking,
  changes: Updateable<Tables['bookings']>,
): Promise<Booking> {
  await tx.db.updateTable('bookings').set(changes).where('id', '=', booking.id).execute();
  tx.signals.worker(booking.userId, 'bookings', 'earnings', 'reviews');
  tx.signals.ops('ops-timesheets', 'ops-today', 'ops-shifts', 'ops-workers');
  return readBooking(tx.db, booking.id);
}
