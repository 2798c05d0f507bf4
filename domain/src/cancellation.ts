import { Refusal } from './refusal';
import { applyReliabilityChange, RELIABILITY_CHANGE, type Standing, type Tier } from './reputation';
import type { BookingStatus } from './statuses';
import { epochMs, HOUR_MS, shifted, type Instant } from './time';

const LATE_CANCEL_WINDOW_MS = 24 * HOUR_MS;

interface CancellableBooking {
  status: BookingStatus;
  freeCancel: boolean;
  shift: { startAt: Instant };
}

/** Cancelling is free strictly before this instant. */
export const getFreeCancelDeadline = (startAt: Instant): Date => shifted(startAt, -LATE_CANCEL_WINDOW_MS);

export function isLateCancellation(
  { freeCancel, shift }: Omit<CancellableBooking, 'status'>,
  now: Instant,
): boolean {
  return !freeCancel && epochMs(now) >= epochMs(getFreeCancelDeadline(shift.startAt));
}

/** Returns the error that prevents the worker from cancelling, or null. Repeating a cancellation is allowed. */
export function getCancellationBlock({ status, shift }: CancellableBooking, now: Instant): Refusal | null {
  if (status === 'cancelled') return null;
  if (epochMs(shift.startAt) <= epochMs(now)) {
    return new Refusal(409, 'started', {
      en: "This shift has already started, so it can't be cancelled.",
      es: 'Este turno ya empezó, así que no se puede cancelar.',
    });
  }
  if (status !== 'booked') {
    return new Refusal(409, 'checked_in', {
      en: "You've already checked in, so this shift can't be cancelled.",
      es: 'Ya marcaste entrada, así que este turno no se puede cancelar.',
    });
  }
  return null;
}

/** Returns the reliability and tier that `worker` would have after a late cancellation. */
export function previewLateCancellation(worker: Standing): { reliability: number; tier: Tier } {
  return applyReliabilityChange(worker, RELIABILITY_CHANGE.late_cancel);
}
