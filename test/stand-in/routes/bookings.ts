import { randomUUID } from 'node:crypto';
import { bookingListQuerySchema } from '@relevo/domain/api/booking-list';
import type { BookingReviewsResponse } from '@relevo/domain/api/reviews';
import { buildNewBooking, isUpcomingBooking } from '@relevo/domain/bookings';
import { getCancellationBlock, isLateCancellation } from '@relevo/domain/cancellation';
import { parseInput } from '@relevo/server/http/validation';
import {
  changeBookedCount,
  changeReliability,
  compareStartTimes,
  getBookingState,
  getOwnBooking,
  releaseBooking,
} from '../records';
import { paginateItems, type Route, type RouteRequest } from '../route';
import { filterByUser, getById } from '../store';

/** No other request runs between the check and the increment, so only one worker gets the last spot. */
function bookShift(request: RouteRequest) {
  const { store, user, id, now } = request;
  const shift = getById(store.shifts, id);
  const { booking: existingBooking, block } = getBookingState(request, shift);
  if (existingBooking) return existingBooking;
  if (block) throw block;

  changeBookedCount(shift, 1);
  const booking = { ...buildNewBooking(randomUUID(), user.id, shift, now), payLines: [] };
  store.bookings.push(booking);
  return booking;
}

function cancelBooking(request: RouteRequest) {
  const booking = getOwnBooking(request);
  if (booking.status === 'cancelled') return booking;
  const block = getCancellationBlock(booking, request.now);
  if (block) throw block;

  releaseBooking(booking, 'worker', request.now);
  if (isLateCancellation(booking, request.now)) changeReliability(request, booking, 'late_cancel');
  return booking;
}

function listBookings({ store, user, query, now }: RouteRequest) {
  const { tab, ...page } = parseInput(bookingListQuerySchema, query);
  const bookings = filterByUser(store.bookings, user)
    .filter((booking) => isUpcomingBooking(booking, now) === (tab === 'upcoming'))
    .sort((first, second) => compareStartTimes(first.shift, second.shift));
  if (tab === 'past') bookings.reverse();
  return paginateItems(bookings, page);
}

function getBookingReviews(request: RouteRequest): BookingReviewsResponse {
  return { booking: getOwnBooking(request), reviews: [], options: [] };
}

export const BOOKING_ROUTES: Route[] = [
  { pattern: 'POST /shifts/:id/book', access: 'worker', handle: bookShift },
  { pattern: 'POST /bookings/:id/cancel', access: 'account', handle: cancelBooking },
  { pattern: 'GET /bookings', access: 'account', handle: listBookings },
  { pattern: 'GET /bookings/:id', access: 'account', handle: getOwnBooking },
  // The booking screens read reviews and waitlist entries. The stand-in has no route that creates either.
  { pattern: 'GET /bookings/:id/reviews', access: 'account', handle: getBookingReviews },
  { pattern: 'GET /waitlist', access: 'worker', handle: () => ({ items: [], nextCursor: null }) },
];
