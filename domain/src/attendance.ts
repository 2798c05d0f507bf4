import { siteDate } from './site-time';
import type { BookingStatus } from './statuses';
import { epochMs, HOUR_MS, MINUTE_MS, shifted, type Instant, type TimeRange } from './time';

const CHECK_IN_LEAD_MS = 15 * MINUTE_MS;
/** A worker with no check-in is `late` from the start of the shift, and `missing` after this delay. */
export const MISSING_AFTER_MS = 30 * MINUTE_MS;
export const AUTO_SUBMIT_DELAY_MS = 2 * HOUR_MS;

export type AttendanceState =
  'expected' | 'late' | 'missing' | 'checked_in' | 'checked_out' | 'no_show' | 'cancelled';

interface ScheduledBooking {
  status: BookingStatus;
  shift: TimeRange & { site: { timeZone: string } };
}

export function getCheckInOpensAt(shift: { startAt: Instant }): Date {
  return shifted(shift.startAt, -CHECK_IN_LEAD_MS);
}

export function hasCheckInOpened(shift: { startAt: Instant }, now: Instant): boolean {
  return epochMs(now) >= epochMs(getCheckInOpensAt(shift));
}

/** True from the earlier of midnight at the site and the opening of check-in, until the end of the shift. */
export function isCheckInVisible({ status, shift }: ScheduledBooking, now: Instant): boolean {
  if (status !== 'booked' || epochMs(now) >= epochMs(shift.endAt)) return false;
  const { timeZone } = shift.site;
  return hasCheckInOpened(shift, now) || siteDate(now, timeZone) === siteDate(shift.startAt, timeZone);
}

/** True while the worker is offered Check in or Check out. */
export function isCurrentBooking(booking: ScheduledBooking, now: Instant): boolean {
  return booking.status === 'checked_in' || isCheckInVisible(booking, now);
}

export function isAutoSubmitDue(shift: { endAt: Instant }, now: Instant): boolean {
  return epochMs(now) >= epochMs(shift.endAt) + AUTO_SUBMIT_DELAY_MS;
}

export function getAttendanceState(
  { status, shift }: { status: BookingStatus; shift: { startAt: Instant } },
  now: Instant,
): AttendanceState {
  if (status === 'submitted' || status === 'approved') return 'checked_out';
  if (status !== 'booked') return status;
  const elapsedMs = epochMs(now) - epochMs(shift.startAt);
  if (elapsedMs < 0) return 'expected';
  return elapsedMs < MISSING_AFTER_MS ? 'late' : 'missing';
}
