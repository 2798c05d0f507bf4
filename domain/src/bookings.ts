import type { Booking } from './api/booking';
import type { Shift } from './api/shift';
import { epochMs, type Instant } from './time';

export function buildNewBooking(id: string, userId: string, shift: Shift, bookedAt: Date): Booking {
  return {
    id,
    shiftId: shift.id,
    userId,
    status: 'booked',
    bookedAt: bookedAt.toISOString(),
    cancelledAt: null,
    cancelCause: null,
    freeCancel: false,
    checkInAt: null,
    checkInDistanceM: null,
    checkInAccuracyM: null,
    checkOutAt: null,
    autoSubmitted: false,
    attendanceReason: null,
    settledAt: null,
    approvedMinutes: null,
    approvalReason: null,
    rating: null,
    payCents: null,
    shift,
  };
}

/** A booking is upcoming until the shift ends or, after check-in, until check-out. */
export function isUpcomingBooking({ status, shift }: Booking, now: Instant): boolean {
  if (status === 'checked_in') return true;
  return status === 'booked' && epochMs(shift.endAt) > epochMs(now);
}
