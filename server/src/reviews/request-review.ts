import type { BookingReviewsResponse, Review, ReviewRequest } from '@relevo/domain/api/reviews';
import { notFound } from '@relevo/domain/refusal';
import { findReviewRequestError, listReviewOptions } from '@relevo/domain/reviews/request';
import { readBooking } from '../bookings/booking-view';
import { lockBooking } from '../bookings/locks';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import type { Tx } from '../db/transaction';
import { recordHistory } from '../history/record';
import { getHistorySubject } from '../history/subject';
import { readReviewFacts, toReview } from './review-view';
import { signalReviewChange } from './signals';

async function listBookingReviews(db: Db, bookingId: string): Promise<Review[]> {
  const rows = await db
    .selectFrom('reviews')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(toReview);
}

export async function readBookingReviews(
  { db, clock }: Context,
  userId: string,
  bookingId: string,
): Promise<BookingReviewsResponse> {
  const booking = await readBooking(db, bookingId);
  if (booking.userId !== userId) throw notFound();
  const reviews = await listBookingReviews(db, bookingId);
  const facts = await readReviewFacts(db, booking);
  return { booking, reviews, options: listReviewOptions(facts, reviews, clock.now()) };
}

export async function requestReview(
  tx: Tx,
  userId: string,
  bookingId: string,
  { subject, message }: ReviewRequest,
): Promise<Review> {
  const booking = await lockBooking(tx, bookingId, userId);
  const reviews = await listBookingReviews(tx.db, bookingId);
  const duplicate = reviews.find((review) => review.subject === subject && review.message === message);
  if (duplicate) return duplicate;
  const error = findReviewRequestError(subject, await readReviewFacts(tx.db, booking), reviews, tx.now);
  if (error) throw error;

  const row = await tx.db
    .insertInto('reviews')
    .values({ bookingId, userId, subject, message, createdAt: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordHistory(tx, {
    ...getHistorySubject(booking),
    actorId: userId,
    action: 'review_requested',
    details: {},
    note: message,
  });
  signalReviewChange(tx, userId);
  return toReview(row);
}
