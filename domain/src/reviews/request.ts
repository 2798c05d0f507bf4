import type { Booking } from '../api/booking';
import type { ReviewFacts, ReviewOption } from '../api/reviews';
import { Refusal } from '../refusal';
import { DAY_MS, epochMs, shifted, type Instant } from '../time';
import { getMinutesLate } from '../timesheet';
import { REVIEW_SUBJECTS, REVIEW_WINDOW_DAYS, type ReviewSubject } from './types';

type RequestFacts = Pick<ReviewFacts, 'booking' | 'penalty'>;

/** True when operations cancelled the shift after its start. A worker whose check-in failed may be owed wages. */
export function isCancelledAfterStart({ cancelCause, cancelledAt, shift }: Booking): boolean {
  if (cancelCause !== 'shift_cancelled' || cancelledAt === null) return false;
  return epochMs(cancelledAt) > epochMs(shift.startAt);
}

function findCheckInWindowStart(booking: Booking, now: Instant): string | null {
  const { startAt, endAt } = booking.shift;
  switch (booking.status) {
    case 'booked':
      return epochMs(now) >= epochMs(startAt) ? endAt : null;
    case 'checked_in':
    case 'submitted':
      return getMinutesLate(booking) > 0 ? endAt : null;
    case 'no_show':
      return booking.settledAt;
    case 'cancelled':
      return isCancelledAfterStart(booking) ? booking.cancelledAt : null;
    case 'approved':
      return null;
  }
}

/** The instant from which the review window is counted. Null when the booking has no such `subject`. */
function findWindowStart(
  subject: ReviewSubject,
  { booking, penalty }: RequestFacts,
  now: Instant,
): string | null {
  switch (subject) {
    case 'hours':
      return booking.status === 'approved' ? booking.settledAt : null;
    case 'penalty':
      return penalty?.createdAt ?? null;
    case 'check_in':
      return findCheckInWindowStart(booking, now);
  }
}

function findDeadline(subject: ReviewSubject, facts: RequestFacts, now: Instant): Date | null {
  const windowStart = findWindowStart(subject, facts, now);
  return windowStart === null ? null : shifted(windowStart, REVIEW_WINDOW_DAYS * DAY_MS);
}

export function findReviewRequestError(
  subject: ReviewSubject,
  facts: RequestFacts,
  existingReviews: readonly { subject: ReviewSubject }[],
  now: Instant,
): Refusal | null {
  if (existingReviews.some((review) => review.subject === subject)) {
    return new Refusal(409, 'already_requested', {
      en: 'You already asked for this review.',
      es: 'Ya pediste esta revisión.',
    });
  }
  const deadline = findDeadline(subject, facts, now);
  if (deadline === null) {
    return new Refusal(409, 'not_reviewable', {
      en: "That doesn't apply to this shift, so there is nothing to review.",
      es: 'Eso no aplica a este turno, así que no hay nada que revisar.',
    });
  }
  if (epochMs(now) > epochMs(deadline)) {
    return new Refusal(409, 'review_window_closed', {
      en: `The ${REVIEW_WINDOW_DAYS} days to ask for this review have passed.`,
      es: `Ya pasaron los ${REVIEW_WINDOW_DAYS} días para pedir esta revisión.`,
    });
  }
  return null;
}

export function listReviewOptions(
  facts: RequestFacts,
  existingReviews: readonly { subject: ReviewSubject }[],
  now: Instant,
): ReviewOption[] {
  const options: ReviewOption[] = [];
  for (const subject of REVIEW_SUBJECTS) {
    const deadline = findDeadline(subject, facts, now);
    if (deadline === null || findReviewRequestError(subject, facts, existingReviews, now)) continue;
    options.push({ subject, deadline: deadline.toISOString() });
  }
  return options;
}
