import { randomUUID } from 'node:crypto';
import type { Booking } from '@relevo/domain/api/booking';
import type { Shift } from '@relevo/domain/api/shift';
import type { User } from '@relevo/domain/api/user';
import { bookingBlock } from '@relevo/domain/eligibility';
import { applyReliabilityChange, RELIABILITY_CHANGE } from '@relevo/domain/reputation';
import { labelOf } from '@relevo/domain/shift-label';
import type { CancelCause } from '@relevo/domain/statuses';
import { epochMs, overlaps } from '@relevo/domain/time';
import type { RouteRequest } from './route';
import { filterByUser, getById, type Store } from './store';

export function compareStartTimes(first: Shift, second: Shift): number {
  return epochMs(first.startAt) - epochMs(second.startAt) || first.id.localeCompare(second.id);
}

export function getOwnBooking({ store, user, id }: RouteRequest) {
  return getById(filterByUser(store.bookings, user), id);
}

/** Returns the bookings that occupy the worker's time. */
export function listHeldBookings(store: Store, user: User) {
  return filterByUser(store.bookings, user).filter(
    ({ status }) => status !== 'cancelled' && status !== 'no_show',
  );
}

/** Returns the caller's booking of `shift` or, without one, the error that prevents booking it. */
export function getBookingState({ store, user, now }: RouteRequest, shift: Shift) {
  const heldBookings = listHeldBookings(store, user);
  const booking = heldBookings.find(({ shiftId }) => shiftId === shift.id);
  if (booking) return { booking, block: null };

  const overlappingBooking = heldBookings.find((heldBooking) => overlaps(heldBooking.shift, shift));
  const overlappingShift = overlappingBooking ? labelOf(overlappingBooking.shift) : null;
  return { booking: null, block: bookingBlock({ now, worker: user, shift, clash: overlappingShift }) };
}

export function changeBookedCount(shift: Shift, change: 1 | -1): void {
  shift.bookedCount += change;
  shift.status = shift.bookedCount === shift.headcount ? 'full' : 'open';
  shift.version += 1;
}

export function releaseBooking(booking: Booking, cause: CancelCause, now: Date): void {
  booking.status = 'cancelled';
  booking.cancelCause = cause;
  booking.cancelledAt = now.toISOString();
  changeBookedCount(booking.shift, -1);
}

export function changeReliability(
  { store, now }: RouteRequest,
  booking: Booking,
  reason: keyof typeof RELIABILITY_CHANGE,
): void {
  const worker = getById(store.users, booking.userId);
  const { reliability, tier } = applyReliabilityChange(worker, RELIABILITY_CHANGE[reason]);
  store.ledgerEntries.unshift({
    id: randomUUID(),
    userId: worker.id,
    bookingId: booking.id,
    reason,
    change: reliability - worker.reliability,
    reliabilityAfter: reliability,
    siteName: booking.shift.site.name,
    timeZone: booking.shift.site.timeZone,
    createdAt: now.toISOString(),
  });
  worker.reliability = reliability;
  worker.tier = tier;
}
