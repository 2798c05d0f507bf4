import type { Booking } from '@relevo/domain/api/booking';

/** The ids under which a history entry about `booking` is listed. */
export function getHistorySubject(booking: Booking): {
  shiftId: string;
  bookingId: string;
  workerId: string;
} {
  return { shiftId: booking.shiftId, bookingId: booking.id, workerId: booking.userId };
}
