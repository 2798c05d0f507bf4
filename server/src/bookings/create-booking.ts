import { randomUUID } from 'node:crypto';
import type { Booking } from '@relevo/domain/api/booking';
import type { Shift } from '@relevo/domain/api/shift';
import { buildNewBooking } from '@relevo/domain/bookings';
import { shiftFull } from '@relevo/domain/eligibility';
import type { NoticeEvent } from '@relevo/domain/notice-events';
import { notFound } from '@relevo/domain/refusal';
import type { Tier } from '@relevo/domain/reputation';
import { labelOf } from '@relevo/domain/shift-label';
import type { PoolClient } from 'pg';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { signalNotice } from '../notices/notify';
import type { BookingSnapshot, WorkerShiftIds } from './booking-snapshot';

export interface BookingRequest extends WorkerShiftIds {
  source: 'worker' | 'waitlist';
}

type BookingNotice = NoticeEvent<'booked' | 'waitlist_booked'>;

type CreateBookingParameters = [
  bookingId: string,
  userId: string,
  shiftId: string,
  now: Date,
  expectedTier: Tier,
  expectedTerms: string,
  requiresWaitlistEntry: boolean,
  noticeKind: BookingNotice['kind'],
  noticeValues: BookingNotice['values'],
];

interface BookedRow extends Pick<Shift, 'status' | 'bookedCount' | 'headcount' | 'version'> {
  outcome: 'booked';
  /** Workers whose waitlist position changed. Null if the booking worker was not on the waitlist. */
  waitlistUserIds: string[] | null;
}

/** Parameters: see `CreateBookingParameters`. The function is defined in the bookings migration. */
export const CREATE_BOOKING_SQL = `
  select outcome, shift_status "status", shift_booked_count "bookedCount", shift_headcount "headcount",
    shift_version "version", waitlist_user_ids "waitlistUserIds"
  from create_booking($1, $2, $3, $4, $5, $6, $7, $8, $9)`;

const callCreateBooking = prepared<
  CreateBookingParameters,
  BookedRow | { outcome: 'full' | 'stale' | 'not_waitlisted' }
>('create-booking', CREATE_BOOKING_SQL);

/**
 * Takes a spot and inserts the booking and its notice in one transaction, then emits the signals.
 * Returns null, having written nothing, if `snapshot` is stale.
 */
export async function createBooking(
  ctx: Context,
  client: PoolClient,
  { userId, shiftId, source }: BookingRequest,
  { now, worker, shift, shiftRow }: BookingSnapshot,
): Promise<Booking | null> {
  const bookingId = randomUUID();
  const isFromWaitlist = source === 'waitlist';
  const [row] = await callCreateBooking(
    client,
    bookingId,
    userId,
    shiftId,
    now,
    worker.tier,
    shiftRow.terms,
    isFromWaitlist,
    isFromWaitlist ? 'waitlist_booked' : 'booked',
    { bookingId, shift: labelOf(shift), estimatedCents: shift.estimatedCents },
  );
  if (row?.outcome === 'full') throw shiftFull();
  if (row?.outcome === 'not_waitlisted') throw notFound();
  if (row?.outcome !== 'booked') return null;

  const { status, bookedCount, headcount, version } = row;
  const updatedColumns = { status, bookedCount, headcount, version };
  const times = { startAt: new Date(shift.startAt), endAt: new Date(shift.endAt) };
  ctx.signals.shift('spots', { ...shiftRow, ...times, ...updatedColumns });
  ctx.signals.worker(userId, 'bookings', 'shifts');
  for (const waitlistUserId of row.waitlistUserIds ?? []) ctx.signals.worker(waitlistUserId, 'waitlist');
  signalNotice(ctx, userId);
  return buildNewBooking(bookingId, userId, { ...shift, ...updatedColumns }, now);
}
