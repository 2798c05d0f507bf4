import type { Booking } from '@relevo/domain/api/booking';
import type { Shift } from '@relevo/domain/api/shift';
import { bookingBlock } from '@relevo/domain/eligibility';
import type { Refusal } from '@relevo/domain/refusal';
import { labelOf } from '@relevo/domain/shift-label';
import { overlaps } from '@relevo/domain/time';
import { findTravelWarnings, type TravelWarning } from '@relevo/domain/travel-gap';
import { hasCode, isRejection } from '@/services/api-error';
import { useBookingAttempt, useBookingRequest } from '@/state/booking-attempt';
import { useBookShift } from './useBookShift';
import { useMe } from './useMe';
import { useNow } from './useNow';
import { useUpcomingBookings } from './useUpcomingBookings';

interface BookingFlow {
  /** The worker's booking of this shift. */
  booking: Booking | undefined;
  block: Refusal | null;
  travelWarnings: TravelWarning[];
  isPending: boolean;
  /** The request ended without a response, and its outcome is not known yet. */
  isUnconfirmed: boolean;
  error: Error | null;
  submitBooking: () => void;
}

/** Derives the Book button's state from cached data with the server's rules, so it needs no request of its own. */
export function useBookingFlow(shift: Shift): BookingFlow {
  const worker = useMe();
  const now = useNow();
  const { data: bookings } = useUpcomingBookings();
  const hasAttempt = useBookingAttempt(({ attempt }) => attempt?.shiftId === shift.id);
  const isRequestPending = useBookingRequest((state) => state.isPending);
  const mutation = useBookShift();

  // A rejection describes the shift version that was submitted, and expires when a newer one arrives.
  const isErrorCurrent = isRejection(mutation.error) && mutation.variables?.version === shift.version;
  const error = isErrorCurrent ? mutation.error : null;
  const bookedShifts = bookings?.map((booking) => booking.shift) ?? [];
  const overlappingShift = bookedShifts.find((bookedShift) => overlaps(bookedShift, shift));
  const block = bookingBlock({
    now,
    worker,
    shift: hasCode(error, 'full') ? { ...shift, status: 'full' } : shift,
    clash: overlappingShift ? labelOf(overlappingShift) : null,
  });
  // A block such as `full` does not apply to the worker who holds the shift, so it waits until that is known.
  const mayHoldShift = bookings === undefined || hasAttempt || mutation.isPending;

  return {
    booking: bookings?.find(({ shiftId }) => shiftId === shift.id),
    block: mayHoldShift ? null : block,
    travelWarnings: findTravelWarnings(shift, bookedShifts),
    isPending: mutation.isPending,
    isUnconfirmed: hasAttempt && !isRequestPending,
    error,
    submitBooking: () => mutation.mutate(shift),
  };
}
