import type { Booking } from '@relevo/domain/api/booking';
import type { Review, ReviewFacts } from '@relevo/domain/api/reviews';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import type { ReviewRow } from './tables';

export function toReview(row: ReviewRow): Review {
  return {
    id: row.id,
    bookingId: row.bookingId,
    subject: row.subject,
    message: row.message,
    status: row.status,
    answer: row.answer,
    answeredAt: row.answeredAt?.toISOString() ?? null,
    restoredReliability: row.restoredReliability,
    addedMinutes: row.addedMinutes,
    addedCents: row.addedCents,
    createdAt: row.createdAt.toISOString(),
  };
}

async function findUnreversedPenalty(db: Db, bookingId: string): Promise<ReviewFacts['penalty']> {
  const entries = await db
    .selectFrom('reliabilityLedger')
    .select(['reason', 'change', 'createdAt'])
    .where('bookingId', '=', bookingId)
    .execute();
  const penalty = entries.find(({ reason }) => reason === 'late_cancel' || reason === 'no_show');
  if (!penalty || entries.some(({ reason }) => reason === 'review_upheld')) return null;
  return { points: Math.abs(penalty.change), createdAt: penalty.createdAt.toISOString() };
}

export async function readReviewFacts(db: Db, booking: Booking): Promise<ReviewFacts> {
  const totals = await db
    .selectFrom('payLines')
    .select([
      sql<number>`coalesce(sum(minutes), 0)`.as('creditedMinutes'),
      sql<number>`coalesce(sum(amount_cents), 0)`.as('creditedCents'),
    ])
    .where('bookingId', '=', booking.id)
    .executeTakeFirstOrThrow();
  return { booking, penalty: await findUnreversedPenalty(db, booking.id), ...totals };
}
