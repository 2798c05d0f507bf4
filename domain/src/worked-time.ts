import { paidMinutes, type PayTerms } from './pay';
import { epochMs, minutesBetween, type Instant } from './time';

interface Clocked {
  checkInAt: Instant;
  checkOutAt: Instant;
}

/** The clocked time that falls inside the schedule, less the break. */
export function workedMinutes(
  shift: Omit<PayTerms, 'rateCents'>,
  { checkInAt, checkOutAt }: Clocked,
): number {
  return paidMinutes({
    startAt: Math.max(epochMs(checkInAt), epochMs(shift.startAt)),
    endAt: Math.min(epochMs(checkOutAt), epochMs(shift.endAt)),
    breakMin: shift.breakMin,
  });
}

export const minutesPastEnd = (shift: { endAt: Instant }, checkOutAt: Instant): number =>
  Math.max(0, minutesBetween(shift.endAt, checkOutAt));
