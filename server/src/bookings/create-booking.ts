import { randomUUID } from 'node:crypto';
import type { Booking } from '@relevo/domain/api/booking';
import type { Shift } from '@relevo/domain/api/shift';
import { buildNewBooking } from '@relevo/domain/bookings';
import { shiftFull } from '@relevo/domain/eligibility';
import { notFound } from '@relevo/domain/refusal';
import { labelOf } from '@relevo/domain/shift-label';
import type { Context } from '../context';
import type { PulseColumns } from '../live/signals';
import { signalNotice } from '../notices/notify';
import type { BookingSnapshot, WorkerShiftIds } from './booking-snapshot';
import { commitBookingWrite } from './booking-writes';

export interface BookingRequest extends WorkerShiftIds {
  source: 'worker' | 'waitlist';
}

function toPulseColumns(shift: Shift, { localDate, weekMask }: BookingSnapshot['shiftRow']): PulseColumns {
  const { lat, lng } = shift.site;
  return {
    lat,
    lng,
    localDate,
    weekMask,
    ...shift,
    startAt: new Date(shift.startAt),
    endAt: new Date(shift.endAt),
  };
}

/**
 * Takes a spot and inserts the booking and its notice in one transaction, then emits the signals.
 * Returns null, having written nothing, if `snapshot` is stale.
 */
export async function createBooking(
  ctx: Context,
  { userId, shiftId, source }: BookingRequest,
  { now, worker, shift, shiftRow }: BookingSnapshot,
): Promise<Booking | null> {
  const bookingId = randomUUID();
  const isFromWaitlist = source === 'waitlist';
  const result = await commitBookingWrite(ctx.pool, {
    booking_id: bookingId,
    user_id: userId,
    shift_id: shiftId,
    booked_at: now,
    expected_tier: worker.tier,
    expected_terms: shiftRow.terms,
    requires_waitlist_entry: isFromWaitlist,
    notice_kind: isFromWaitlist ? 'waitlist_booked' : 'booked',
    notice_values: { bookingId, shift: labelOf(shift), estimatedCents: shift.estimatedCents },
  });
  if (result.outcome === 'full') throw shiftFull();
  if (result.outcome === 'not_waitlisted') throw notFound();
  if (result.outcome !== 'booked') return null;

  const { status, bookedCount, headcount, version } = result;
  const bookedShift = { ...shift, status, bookedCount, headcount, version };
  ctx.signals.shift('spots', toPulseColumns(bookedShift, shiftRow));
  ctx.signals.worker(userId, 'bookings', 'shifts');
  for (const waitlistUserId of result.waitlistUserIds ?? []) ctx.signals.worker(waitlistUserId, 'waitlist');
  signalNotice(ctx, userId);
  return buildNewBooking(bookingId, userId, bookedShift, now);
}
