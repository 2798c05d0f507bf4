import { bookingBlock, type BookingFacts } from './eligibility';
import { Refusal } from './refusal';
import type { ShiftStatus } from './statuses';
import { epochMs, HOUR_MS, shifted, type Instant } from './time';

const AUTO_BOOK_LEAD_TIME_MS = 36 * HOUR_MS;

/** An open spot is booked automatically strictly before this instant. From then on the waitlist is only alerted. */
export const getAutoBookDeadline = (startAt: Instant): Date => shifted(startAt, -AUTO_BOOK_LEAD_TIME_MS);

export const isAutoBookPeriod = (startAt: Instant, now: Instant): boolean =>
  epochMs(now) < epochMs(getAutoBookDeadline(startAt));

export function getWaitlistAction(
  shift: { status: ShiftStatus; startAt: Instant },
  now: Instant,
): 'none' | 'book' | 'alert' | 'clear' {
  if (shift.status === 'cancelled' || epochMs(shift.startAt) <= epochMs(now)) return 'clear';
  if (shift.status !== 'open') return 'none';
  return isAutoBookPeriod(shift.startAt, now) ? 'book' : 'alert';
}

/** Returns the error that prevents joining, or null. A worker may join only if `full` is their sole booking block. */
export function getWaitlistBlock(facts: BookingFacts, isBooked: boolean): Refusal | null {
  if (isBooked) {
    return new Refusal(409, 'already_booked', {
      en: "You've already booked this shift.",
      es: 'Ya reservaste este turno.',
    });
  }
  const block = bookingBlock(facts);
  if (!block) {
    return new Refusal(409, 'not_full', {
      en: 'This shift has an open spot. You can book it now.',
      es: 'Este turno tiene un lugar libre. Puedes reservarlo ahora.',
    });
  }
  return block.code === 'full' ? null : block;
}
