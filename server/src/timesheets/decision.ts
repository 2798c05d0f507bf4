import type { Booking } from '@relevo/domain/api/booking';
import { ownCase } from '@relevo/domain/refusal';
import { lockBooking } from '../bookings/locks';
import type { Tx } from '../db/transaction';

/** Locks a booking for an operations decision. Throws `own_case` when it belongs to `actorId`. */
export async function lockBookingForDecision(tx: Tx, actorId: string, bookingId: string): Promise<Booking> {
  const booking = await lockBooking(tx, bookingId);
  if (booking.userId === actorId) throw ownCase();
  return booking;
}

/** Distinguishes a retry by the same user, which succeeds, from a colleague's request, which conflicts. */
export async function isSettledBy(tx: Tx, actorId: string, bookingId: string): Promise<boolean> {
  const entry = await tx.db
    .selectFrom('history')
    .select('id')
    .where('bookingId', '=', bookingId)
    .where('actorId', '=', actorId)
    .where('action', 'in', ['hours_approved', 'no_show_marked'])
    .executeTakeFirst();
  return entry !== undefined;
}
