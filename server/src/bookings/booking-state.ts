import type { BookingState } from '@relevo/domain/api/booking-state';
import { bookingBlock } from '@relevo/domain/eligibility';
import type { Locale } from '@relevo/domain/wording';
import type { Context } from '../context';
import { findWaitlistPosition } from '../waitlist/queries';
import { readBookingSnapshot } from './booking-snapshot';

export async function readBookingState(
  ctx: Context,
  user: { id: string },
  shift: { id: string },
  locale: Locale,
): Promise<BookingState> {
  const ids = { userId: user.id, shiftId: shift.id };
  const snapshot = await readBookingSnapshot(ctx.pool, ids, ctx.clock.now());
  if (snapshot.bookingId) return { blocked: null, bookingId: snapshot.bookingId, waitlistPosition: null };
  return {
    blocked: bookingBlock(snapshot)?.worded(locale) ?? null,
    bookingId: null,
    waitlistPosition: await findWaitlistPosition(ctx.db, ids),
  };
}
