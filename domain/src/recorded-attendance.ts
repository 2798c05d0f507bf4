import type { Booking } from './api/booking';
import type { Shift } from './api/shift';
import { hasCheckInOpened } from './attendance';
import { createStatusConflictError } from './attendance-errors';
import { addDays } from './calendar-date';
import { createTooEarlyError } from './check-in';
import { accept, reject, type Checked } from './fields/checked';
import { validateTimeOfDay } from './fields/shift';
import type { Refusal } from './refusal';
import { isBookingActive } from './shift-edit';
import { instantAt, wallClock } from './site-time';
import { epochMs, type Instant } from './time';

const MINUTES_PER_DAY = 24 * 60;

export function findRecordAttendanceError({ status, shift }: Booking, now: Instant): Refusal | null {
  if (!isBookingActive({ status })) return createStatusConflictError(status);
  return hasCheckInOpened(shift, now) ? null : createTooEarlyError(shift, now);
}

export function canRecordAttendance(booking: Booking, now: Instant): boolean {
  return findRecordAttendanceError(booking, now) === null;
}

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Resolves `input` (HH:mm at the site) to its past occurrence within 12 hours of the shift's midpoint. */
function resolveSiteTime(shift: Shift, input: string, now: Instant): Checked<Date> {
  const timeResult = validateTimeOfDay(input);
  if (!timeResult.ok) return timeResult;
  const time = timeResult.value;

  const { timeZone } = shift.site;
  const midpoint = wallClock((epochMs(shift.startAt) + epochMs(shift.endAt)) / 2, timeZone);
  const dayOffset = Math.round((toMinuteOfDay(midpoint.time) - toMinuteOfDay(time)) / MINUTES_PER_DAY);
  const instant = instantAt({ date: addDays(midpoint.date, dayOffset), time }, timeZone);
  if (instant === null) {
    return reject({
      en: 'The clocks skipped this time that night.',
      es: 'Esa hora no existió por el cambio de horario.',
    });
  }
  if (epochMs(instant) > epochMs(now)) {
    return reject({ en: "That time hasn't come yet.", es: 'Esa hora aún no llega.' });
  }
  return accept(instant);
}

/** An existing check-in is kept, and `time` is then ignored. */
export function validateRecordedCheckIn(booking: Booking, time: string, now: Instant): Checked<Date> {
  if (booking.checkInAt !== null) return accept(new Date(booking.checkInAt));
  const result = resolveSiteTime(booking.shift, time, now);
  if (result.ok && epochMs(result.value) >= epochMs(booking.shift.endAt)) {
    return reject({
      en: 'Check-in must be before the end of the shift.',
      es: 'La entrada debe ser antes del fin del turno.',
    });
  }
  return result;
}

/** An empty `time` gives null, which leaves the worker on shift. It is required once a check-in exists. */
export function validateRecordedCheckOut(
  booking: Booking,
  time: string,
  checkInAt: Date,
  now: Instant,
): Checked<Date | null> {
  if (time === '' && booking.checkInAt === null) return accept(null);
  const result = resolveSiteTime(booking.shift, time, now);
  if (result.ok && result.value <= checkInAt) {
    return reject({
      en: 'Check-out must be after check-in.',
      es: 'La salida debe ser después de la entrada.',
    });
  }
  return result;
}

/** True when `booking` already holds the result of this request. */
export function isAttendanceRecorded(
  booking: Booking,
  request: { checkIn: string; checkOut: string; reason: string },
): boolean {
  const toSiteTime = (instant: string | null): string =>
    instant === null ? '' : wallClock(instant, booking.shift.site.timeZone).time;
  return (
    booking.attendanceReason === request.reason &&
    (request.checkIn === '' || request.checkIn === toSiteTime(booking.checkInAt)) &&
    request.checkOut === toSiteTime(booking.checkOutAt)
  );
}
