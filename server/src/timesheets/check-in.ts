import type { CheckInRequest } from '@relevo/domain/api/attendance';
import type { Booking } from '@relevo/domain/api/booking';
import { findCheckInError, getCheckInDistanceM, hasCheckedIn } from '@relevo/domain/check-in';
import { lockBooking } from '../bookings/locks';
import type { Tx } from '../db/transaction';
import { updateAttendance } from './update-attendance';

/** Stores the distance and accuracy of `position`, never its coordinates. */
export async function checkIn(
  tx: Tx,
  userId: string,
  bookingId: string,
  position: CheckInRequest,
): Promise<Booking> {
  const booking = await lockBooking(tx, bookingId, userId);
  if (hasCheckedIn(booking)) return booking;

  const distanceM = getCheckInDistanceM(position, booking.shift.site);
  const error = findCheckInError(booking, distanceM, tx.now);
  if (error) throw error;

  return updateAttendance(tx, booking, {
    status: 'checked_in',
    checkInAt: tx.now,
    checkInDistanceM: distanceM,
    checkInAccuracyM: position.accuracyM === null ? null : Math.round(position.accuracyM),
  });
}
