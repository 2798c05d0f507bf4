import type { BookingDetail } from '@relevo/domain/api/attendance';
import type { BookingListQuery } from '@relevo/domain/api/booking-list';
import type { Page } from '@relevo/domain/api/common';
import { sql } from 'kysely';
import type { Context } from '../context';
import { readPageRows } from '../db/keyset';
import { byInstant, readCursor, toPage } from '../http/paging';
import { selectPayLines, toBookingDetail } from '../timesheets/booking-detail';
import { selectBookings } from './booking-view';

/** Lists upcoming bookings earliest first, or all the others latest first. */
export async function listBookings(
  { db, clock }: Context,
  userId: string,
  { tab, cursor, limit }: BookingListQuery,
): Promise<Page<BookingDetail>> {
  // The SQL form of `isUpcomingBooking`.
  const isUpcoming = sql<boolean>`(
    bookings.status = 'checked_in' or (bookings.status = 'booked' and bookings.end_at > ${clock.now()})
  )`;
  const direction = tab === 'upcoming' ? 'asc' : 'desc';
  const query = selectBookings(db)
    .select(selectPayLines())
    .where('bookings.userId', '=', userId)
    .where(isUpcoming, '=', tab === 'upcoming');

  const cursorKey = readCursor(byInstant, cursor);
  const rows = await readPageRows(query, {
    sortColumns: ['bookings.startAt', 'bookings.id'],
    direction,
    cursorKey,
    limit,
  });
  return toPage(rows, limit, (row) => [row.startAt, row.bookingId], toBookingDetail);
}
