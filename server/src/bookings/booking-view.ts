import type { Booking } from '@relevo/domain/api/booking';
import { notFound } from '@relevo/domain/refusal';
import { isBookingActive } from '@relevo/domain/shift-edit';
import { omitSiteInstructions } from '@relevo/domain/visibility';
import type { Selection, SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { SHIFT_JSON_COLUMN, toShift } from '../shifts/shift-view';

const BOOKING_COLUMNS = [
  SHIFT_JSON_COLUMN,
  'bookings.id as bookingId',
  'bookings.status as bookingStatus',
  'bookings.shiftId',
  'bookings.userId',
  'bookings.startAt',
  'bookings.bookedAt',
  'bookings.cancelledAt',
  'bookings.cancelCause',
  'bookings.freeCancel',
  'bookings.checkInAt',
  'bookings.checkInDistanceM',
  'bookings.checkInAccuracyM',
  'bookings.checkOutAt',
  'bookings.autoSubmitted',
  'bookings.attendanceReason',
  'bookings.settledAt',
  'bookings.approvedMinutes',
  'bookings.approvalReason',
  'bookings.rating',
  'bookings.payCents',
] as const;

type Joined = 'bookings' | 'shifts' | 'sites';
export type BookingViewRow = Selection<Tables, Joined, (typeof BOOKING_COLUMNS)[number]>;

export const selectBookings = (db: Db): SelectQueryBuilder<Tables, Joined, BookingViewRow> =>
  db
    .selectFrom('bookings')
    .innerJoin('shifts', 'shifts.id', 'bookings.shiftId')
    .innerJoin('sites', 'sites.id', 'shifts.siteId')
    .select(BOOKING_COLUMNS);

export function toBooking(row: BookingViewRow): Booking {
  const shift = toShift(row);
  return {
    id: row.bookingId,
    shiftId: row.shiftId,
    userId: row.userId,
    status: row.bookingStatus,
    bookedAt: row.bookedAt.toISOString(),
    cancelledAt: row.cancelledAt?.toISOString() ?? null,
    cancelCause: row.cancelCause,
    freeCancel: row.freeCancel,
    checkInAt: row.checkInAt?.toISOString() ?? null,
    checkInDistanceM: row.checkInDistanceM,
    checkInAccuracyM: row.checkInAccuracyM,
    checkOutAt: row.checkOutAt?.toISOString() ?? null,
    autoSubmitted: row.autoSubmitted,
    attendanceReason: row.attendanceReason,
    settledAt: row.settledAt?.toISOString() ?? null,
    approvedMinutes: row.approvedMinutes,
    approvalReason: row.approvalReason,
    rating: row.rating,
    payCents: row.payCents,
    shift: isBookingActive({ status: row.bookingStatus }) ? shift : omitSiteInstructions(shift),
  };
}

export async function readBooking(db: Db, bookingId: string): Promise<Booking> {
  return toBooking(
    await selectBookings(db).where('bookings.id', '=', bookingId).executeTakeFirstOrThrow(notFound),
  );
}
