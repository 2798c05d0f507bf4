import type { Booking } from '@relevo/domain/api/booking';
import { isAutoSubmitDue } from '@relevo/domain/attendance';
import { createStatusConflictError } from '@relevo/domain/attendance-errors';
import { hasCheckedOut } from '@relevo/domain/check-in';
import { lockBooking } from '../bookings/locks';
import type { Tx } from '../db/transaction';
import { autoSubmitBooking } from './auto-submit';
import { updateAttendance } from './update-attendance';

export async function checkOut(tx: Tx, userId: string, bookingId: string): Promise<Booking> {
  const booking = await lockBooking(tx, bookingId, userId);
  if (hasCheckedOut(booking)) return booking;
  if (booking.status !== 'checked_in') throw createStatusConflictError(booking.status);
  // Past the deadline, the result must not depend on whether the sweep has run yet.
  if (isAutoSubmitDue(booking.shift, tx.now)) return autoSubmitBooking(tx, booking);
  return updateAttendance(tx, booking, { status: 'submitted', checkOutAt: tx.now });
}
