import type { ReviewAnswer, ReviewFacts } from '@relevo/domain/api/reviews';
import { notFound } from '@relevo/domain/refusal';
import { calculateRemedy, findReviewAnswerError, type ReviewRemedy } from '@relevo/domain/reviews/answer';
import { labelOf } from '@relevo/domain/shift-label';
import type { Tx } from '../db/transaction';
import { recordHistory } from '../history/record';
import { getHistorySubject } from '../history/subject';
import { notifyUser } from '../notices/notify';
import { insertPayLine } from '../payouts/pay-lines';
import { changeReliability } from '../reputation/ledger';
import { lockBookingForDecision } from '../timesheets/decision';
import { approveBooking } from './approve-booking';
import { readReviewFacts } from './review-view';
import { signalReviewChange } from './signals';

async function applyRemedy(
  tx: Tx,
  actorId: string,
  facts: ReviewFacts,
  { minutes, rating }: ReviewAnswer,
): Promise<ReviewRemedy> {
  const { booking } = facts;
  const { id: bookingId, userId } = booking;
  const remedy = calculateRemedy(facts, minutes);
  if (facts.penalty) {
    await changeReliability(tx, {
      userId,
      bookingId,
      reason: 'review_upheld',
      change: remedy.restoredReliability,
    });
  }
  if (minutes === undefined) return remedy;

  if (booking.status === 'approved') {
    await insertPayLine(tx, {
      userId,
      bookingId,
      kind: 'correction',
      minutes: remedy.addedMinutes,
      amountCents: remedy.addedCents,
    });
    return remedy;
  }
  if (rating === undefined) throw new Error(`rating is required to approve booking ${bookingId}`);
  await approveBooking(tx, actorId, booking, { minutes, rating, reason: '' });
  return remedy;
}

export async function answerReview(
  tx: Tx,
  actorId: string,
  reviewId: string,
  answer: ReviewAnswer,
): Promise<void> {
  const reviewQuery = tx.db.selectFrom('reviews').selectAll().where('id', '=', reviewId);
  const { bookingId } = await reviewQuery.executeTakeFirstOrThrow(notFound);
  const booking = await lockBookingForDecision(tx, actorId, bookingId);
  // Re-read under the booking's locks, which serialize concurrent answers.
  const review = await reviewQuery.executeTakeFirstOrThrow(notFound);

  const { decision, reason } = answer;
  const isRetry = review.answeredBy === actorId && review.status === decision && review.answer === reason;
  if (isRetry) return;
  const facts = await readReviewFacts(tx.db, booking);
  const error = findReviewAnswerError(review, facts, answer, tx.now);
  if (error) throw error;

  const isUpheld = decision === 'upheld';
  const remedy = isUpheld ? await applyRemedy(tx, actorId, facts, answer) : {};
  await tx.db
    .updateTable('reviews')
    .set({ status: decision, answer: reason, answeredBy: actorId, answeredAt: tx.now, ...remedy })
    .where('id', '=', reviewId)
    .execute();
  await recordHistory(tx, {
    ...getHistorySubject(booking),
    actorId,
    action: 'review_answered',
    details: { upheld: isUpheld },
    note: reason,
  });
  await notifyUser(tx, booking.userId, {
    kind: 'review_answered',
    values: { bookingId, shift: labelOf(booking.shift), upheld: isUpheld, answer: reason },
  });
  signalReviewChange(tx, booking.userId);
}
