import type { Booking } from './api/booking';
import { createStatusConflictError } from './attendance-errors';
import { accept, reject, type Checked } from './fields/checked';
import { checkOptionalReason } from './fields/text';
import { invalid, Refusal } from './refusal';
import { isBookingActive } from './shift-edit';
import { DAY_MS, epochMs, minutesBetween, type Instant } from './time';
import { minutesPastEnd, workedMinutes } from './worked-time';

export const TIMESHEET_FLAGS = ['never_checked_in', 'late', 'past_end', 'auto_submitted', 'overdue'] as const;
export type TimesheetFlag = (typeof TIMESHEET_FLAGS)[number];

export const MAX_BULK_APPROVALS = 100;
const LATE_TOLERANCE_MIN = 5;

/** Returns 0 until the booking has both a check-in and a check-out. */
export function getWorkedMinutes({ shift, checkInAt, checkOutAt }: Booking): number {
  if (checkInAt === null || checkOutAt === null) return 0;
  return workedMinutes(shift, { checkInAt, checkOutAt });
}

export function getMinutesLate({ shift, checkInAt }: Booking): number {
  return checkInAt === null ? 0 : Math.max(0, minutesBetween(shift.startAt, checkInAt));
}

export function getMinutesPastEnd({ shift, checkOutAt }: Booking): number {
  return checkOutAt === null ? 0 : minutesPastEnd(shift, checkOutAt);
}

function hasShiftStarted({ shift }: Booking, now: Instant): boolean {
  return epochMs(now) >= epochMs(shift.startAt);
}

function isOverdue({ status, checkOutAt, shift }: Booking, now: Instant): boolean {
  if (status !== 'submitted' && status !== 'booked') return false;
  return epochMs(now) - epochMs(checkOutAt ?? shift.startAt) > DAY_MS;
}

export function getTimesheetFlags(booking: Booking, now: Instant): TimesheetFlag[] {
  const flags: TimesheetFlag[] = [];
  if (booking.status === 'booked' && hasShiftStarted(booking, now)) flags.push('never_checked_in');
  if (getMinutesLate(booking) > LATE_TOLERANCE_MIN) flags.push('late');
  if (getMinutesPastEnd(booking) > 0) flags.push('past_end');
  if (booking.autoSubmitted) flags.push('auto_submitted');
  if (isOverdue(booking, now)) flags.push('overdue');
  return flags;
}

/** `reason` is required only when `minutes` is below the booking's worked minutes. */
export function validateApprovalReason(booking: Booking, minutes: number, reason: string): Checked<string> {
  const result = checkOptionalReason(reason);
  if (!result.ok) return result;
  if (result.value === '' && minutes < getWorkedMinutes(booking)) {
    return reject({
      en: 'Tell the worker why this is less than the time they clocked.',
      es: 'Explica por qué es menos del tiempo que marcó.',
    });
  }
  return accept(result.value);
}

export function findApprovalError(booking: Booking, minutes: number, reason: string): Refusal | null {
  if (booking.status !== 'submitted') return createStatusConflictError(booking.status);
  const result = validateApprovalReason(booking, minutes, reason);
  return result.ok ? null : invalid({ reason: result.problem });
}

export function findBulkApprovalError(booking: Booking, now: Instant): Refusal | null {
  if (booking.status !== 'submitted') return createStatusConflictError(booking.status);
  if (getTimesheetFlags(booking, now).length === 0) return null;
  return new Refusal(409, 'flagged', {
    en: 'This timesheet has a flag. Open it to approve it.',
    es: 'Este registro tiene una alerta. Ábrelo para aprobarlo.',
  });
}

/** A submitted timesheet can be a no-show too: the worker may have checked in and left. */
export function findNoShowError(booking: Booking, now: Instant): Refusal | null {
  const { status } = booking;
  if (status === 'submitted') return null;
  if (!isBookingActive({ status })) return createStatusConflictError(status);
  if (hasShiftStarted(booking, now)) return null;
  return new Refusal(409, 'not_started', {
    en: 'This shift has not started yet.',
    es: 'Este turno aún no empieza.',
  });
}

export function canMarkNoShow(booking: Booking, now: Instant): boolean {
  return findNoShowError(booking, now) === null;
}
