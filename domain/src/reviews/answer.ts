import type { Booking } from '../api/booking';
import type { Review, ReviewAnswer, ReviewFacts } from '../api/reviews';
import { accept, reject, type Checked } from '../fields/checked';
import { NO_RATING, validateRating } from '../fields/timesheet';
import { formatDuration } from '../format';
import { payCents } from '../pay';
import { invalid, Refusal } from '../refusal';
import { epochMs, type Instant } from '../time';
import { isCancelledAfterStart } from './request';

export type ReviewRemedy = Pick<Review, 'restoredReliability' | 'addedMinutes' | 'addedCents'>;

/** `correction` adds a line to approved pay. `approval` settles a booking that was never approved. */
export type PayRemedyKind = 'correction' | 'approval';

/** Returns null while `booking` cannot be paid: it was cancelled before the start, or is still in progress. */
export function getPayRemedyKind(booking: Booking, now: Instant): PayRemedyKind | null {
  const { status, shift } = booking;
  if (status === 'approved') return 'correction';
  if (status === 'submitted' || isCancelledAfterStart(booking)) return 'approval';
  const hasEnded = epochMs(now) >= epochMs(shift.endAt);
  return hasEnded && (status === 'booked' || status === 'no_show') ? 'approval' : null;
}

/** A review can only raise pay, so `minutes` must exceed `creditedMinutes`. */
export function validateCorrectedMinutes(
  minutes: number | undefined,
  creditedMinutes: number,
): Checked<number> {
  if (minutes !== undefined && minutes > creditedMinutes) return accept(minutes);
  return reject({
    en: `Enter the total time to pay. It must be more than ${formatDuration(creditedMinutes)}.`,
    es: `Escribe el tiempo total a pagar. Debe ser más de ${formatDuration(creditedMinutes)}.`,
  });
}

/** What upholding a review changes. Added pay is the new total minus the old, so it is rounded once per booking. */
export function calculateRemedy(facts: ReviewFacts, minutes: number | undefined): ReviewRemedy {
  const restoredReliability = facts.penalty?.points ?? 0;
  if (minutes === undefined) return { restoredReliability, addedMinutes: 0, addedCents: 0 };
  return {
    restoredReliability,
    addedMinutes: minutes - facts.creditedMinutes,
    addedCents: payCents(minutes, facts.booking.shift.rateCents) - facts.creditedCents,
  };
}

/** An answer is final, so upholding a no-show before it is payable would forfeit the worker's pay. */
export function findUpholdTimingError(booking: Booking, now: Instant): Refusal | null {
  if (booking.status !== 'no_show' || getPayRemedyKind(booking, now) !== null) return null;
  return new Refusal(409, 'shift_in_progress', {
    en: 'Uphold this review after the shift ends, so that its pay can be added too.',
    es: 'Acepta esta revisión cuando termine el turno, para poder agregar también su pago.',
  });
}

function findPayError(facts: ReviewFacts, answer: ReviewAnswer, now: Instant): Refusal | null {
  const payRemedyKind = getPayRemedyKind(facts.booking, now);
  if (payRemedyKind === null) {
    return new Refusal(409, 'not_payable', {
      en: "Pay can't be added to a booking that was cancelled or hasn't ended.",
      es: 'No se puede agregar pago a una reserva cancelada o que aún no termina.',
    });
  }
  const minutesResult = validateCorrectedMinutes(answer.minutes, facts.creditedMinutes);
  if (!minutesResult.ok) return invalid({ minutes: minutesResult.problem });
  if (payRemedyKind === 'correction') return null;
  const ratingResult = validateRating(answer.rating ?? NO_RATING);
  return ratingResult.ok ? null : invalid({ rating: ratingResult.problem });
}

export function findReviewAnswerError(
  review: Pick<Review, 'status' | 'subject'>,
  facts: ReviewFacts,
  answer: ReviewAnswer,
  now: Instant,
): Refusal | null {
  if (review.status !== 'pending') {
    return new Refusal(409, 'already_answered', {
      en: 'This review was already answered.',
      es: 'Esta revisión ya fue respondida.',
    });
  }
  if (answer.decision === 'declined') return null;
  const timingError = findUpholdTimingError(facts.booking, now);
  if (timingError) return timingError;
  const changesPay = review.subject === 'hours' || answer.minutes !== undefined;
  return changesPay ? findPayError(facts, answer, now) : null;
}
