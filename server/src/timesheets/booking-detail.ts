import type { BookingDetail, BookingPayLine } from '@relevo/domain/api/attendance';
import { notFound } from '@relevo/domain/refusal';
import { sql, type AliasedRawBuilder } from 'kysely';
import { selectBookings, toBooking, type BookingViewRow } from '../bookings/booking-view';
import type { Db } from '../db/tables';

export type BookingDetailRow = BookingViewRow & { payLines: BookingPayLine[] };

/** Selects the pay lines of the outer query's `bookings` row, with their payout state, as `payLines`. */
export function selectPayLines(): AliasedRawBuilder<BookingPayLine[], 'payLines'> {
  return sql<BookingPayLine[]>`to_json(array(
    select json_build_object(
      'id', line.id, 'kind', line.kind, 'minutes', line.minutes, 'amountCents', line.amount_cents,
      'createdAt', line.created_at, 'payoutId', payout.id, 'payoutStatus', payout.status,
      'paidAt', payout.paid_at
    )
    from pay_lines line left join payouts payout on payout.id = line.payout_id
    where line.booking_id = bookings.id
    order by line.created_at, line.kind desc
  ))`.as('payLines');
}

export function toBookingDetail(row: BookingDetailRow): BookingDetail {
  // PostgreSQL writes JSON timestamps with the session's offset; the API uses UTC.
  const payLines = row.payLines.map((line) => ({
    ...line,
    createdAt: new Date(line.createdAt).toISOString(),
    paidAt: line.paidAt === null ? null : new Date(line.paidAt).toISOString(),
  }));
  return { ...toBooking(row), payLines };
}

export async function readBookingDetail(db: Db, userId: string, bookingId: string): Promise<BookingDetail> {
  const row = await selectBookings(db)
    .select(selectPayLines())
    .where('bookings.id', '=', bookingId)
    .where('bookings.userId', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  return toBookingDetail(row);
}
