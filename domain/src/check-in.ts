import type { Booking } from './api/booking';
import type { Shift } from './api/shift';
import { getCheckInOpensAt, hasCheckInOpened } from './attendance';
import { createStatusConflictError } from './attendance-errors';
import { formatInstant, formatTimeInSentence } from './format';
import { CHECK_IN_RADIUS_M, haversineKm, type Point } from './geo';
import { Refusal } from './refusal';
import { siteDate } from './site-time';
import { epochMs, type Instant } from './time';

/** A fix with a larger accuracy radius gets a hint. Accuracy never decides a check-in. */
const POOR_ACCURACY_M = 100;

export function isPoorAccuracy(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > POOR_ACCURACY_M;
}

/** Rounded before it is compared, so that the stored and displayed distance agrees with the decision. */
export function getCheckInDistanceM(position: Point, site: Point): number {
  return Math.round(haversineKm(position, site) * 1000);
}

export function createTooEarlyError(shift: Shift, now: Instant): Refusal {
  const opensAt = getCheckInOpensAt(shift);
  const { timeZone } = shift.site;
  const opensToday = siteDate(opensAt, timeZone) === siteDate(now, timeZone);
  const englishTime = formatInstant(opensAt, timeZone, opensToday ? 'time' : 'dayTime', 'en');
  const spanishTime = opensToday
    ? formatTimeInSentence(opensAt, timeZone, 'es')
    : `el ${formatInstant(opensAt, timeZone, 'dayTime', 'es')}`;
  return new Refusal(409, 'too_early', {
    en: `It's too early. Check-in opens at ${englishTime}.`,
    es: `Aún es temprano. Puedes marcar entrada desde ${spanishTime}`,
  });
}

/** Returns the reason that a check-in at `distanceM` from the site is rejected, or null. */
export function findCheckInError(
  { status, shift }: Booking,
  distanceM: number,
  now: Instant,
): Refusal | null {
  if (status !== 'booked') return createStatusConflictError(status);
  if (epochMs(now) >= epochMs(shift.endAt)) {
    return new Refusal(409, 'ended', {
      en: 'This shift has ended. If you worked it, ask for a review.',
      es: 'Este turno ya terminó. Si lo trabajaste, pide una revisión.',
    });
  }
  if (distanceM > CHECK_IN_RADIUS_M) {
    return new Refusal(409, 'too_far', {
      en: 'Move closer to the site to check in.',
      es: 'Acércate al sitio para marcar entrada.',
    });
  }
  return hasCheckInOpened(shift, now) ? null : createTooEarlyError(shift, now);
}

/** True when a check-in request repeats one that already succeeded. */
export function hasCheckedIn(booking: Pick<Booking, 'status'>): boolean {
  return booking.status === 'checked_in' || hasCheckedOut(booking);
}

export function hasCheckedOut({ status }: Pick<Booking, 'status'>): boolean {
  return status === 'submitted' || status === 'approved';
}
