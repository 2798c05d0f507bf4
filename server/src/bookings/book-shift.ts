import type { Booking } from '@relevo/domain/api/booking';
import { bookingBlock } from '@relevo/domain/eligibility';
import { Refusal } from '@relevo/domain/refusal';
import type { Context } from '../context';
import { readBookingSnapshot } from './booking-snapshot';
import { readBooking } from './booking-view';
import { createBooking, type BookingRequest } from './create-booking';

/** An attempt is repeated only if the worker or the shift's terms changed since its read. */
const MAX_ATTEMPTS = 10;

type AttemptResult =
  { outcome: 'created'; booking: Booking } | { outcome: 'exists'; bookingId: string } | { outcome: 'stale' };

const createConflictError = (): Refusal =>
  new Refusal(409, 'conflict', {
    en: 'This shift is being updated. Try again.',
    es: 'Este turno se está actualizando. Inténtalo de nuevo.',
  });

async function attemptBooking(ctx: Context, request: BookingRequest): Promise<AttemptResult> {
  const snapshot = await readBookingSnapshot(ctx.pool, request, ctx.clock.now());
  if (snapshot.bookingId) return { outcome: 'exists', bookingId: snapshot.bookingId };
  const block = bookingBlock(snapshot);
  if (block) throw block;
  const booking = await createBooking(ctx, request, snapshot);
  return booking ? { outcome: 'created', booking } : { outcome: 'stale' };
}

/**
 * Books a shift with optimistic concurrency: an unlocked read, the domain rules, then a conditional write.
 * Returns the existing booking if the worker already holds the shift.
 */
export async function bookShift(ctx: Context, request: BookingRequest): Promise<Booking> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    const result = await attemptBooking(ctx, request);
    if (result.outcome === 'created') return result.booking;
    if (result.outcome === 'exists') {
      const booking = await readBooking(ctx.db, result.bookingId);
      if (booking.status !== 'cancelled') return booking;
    }
  }
  throw createConflictError();
}
