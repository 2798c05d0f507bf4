import { getAttendanceState, isCheckInVisible } from '@relevo/domain/attendance';
import { formatHoursInput, validateHoursInput } from '@relevo/domain/fields/timesheet';
import { formatDuration } from '@relevo/domain/format';
import { workedMinutes } from '@relevo/domain/worked-time';
import { describe, expect, test } from 'vitest';

const site = { timeZone: 'America/Chicago' };
/** `dayAndTime` is "DDTHH:mm" in January 2027, in Chicago. */
const toInstant = (dayAndTime: string) => `2027-01-${dayAndTime}:00-06:00`;
const createShift = (start: string, end: string) => ({
  startAt: toInstant(start),
  endAt: toInstant(end),
  breakMin: 30,
  site,
});

describe('isCheckInVisible', () => {
  test.each([
    { start: '11T09:00', end: '11T17:00', now: '10T23:59', expected: false },
    { start: '11T09:00', end: '11T17:00', now: '11T00:00', expected: true },
    { start: '11T09:00', end: '11T17:00', now: '11T16:59', expected: true },
    { start: '11T09:00', end: '11T17:00', now: '11T17:00', expected: false },
    { start: '11T00:05', end: '11T06:00', now: '10T23:49', expected: false },
    { start: '11T00:05', end: '11T06:00', now: '10T23:50', expected: true },
    { start: '10T23:00', end: '11T02:00', now: '11T00:30', expected: true },
  ])('is $expected at $now for a shift from $start to $end', ({ start, end, now, expected }) => {
    expect(isCheckInVisible({ status: 'booked', shift: createShift(start, end) }, toInstant(now))).toBe(
      expected,
    );
  });
});

describe('getAttendanceState', () => {
  test.each([
    { status: 'booked', now: '11T08:59', expected: 'expected' },
    { status: 'booked', now: '11T09:00', expected: 'late' },
    { status: 'booked', now: '11T09:30', expected: 'missing' },
    { status: 'checked_in', now: '11T09:30', expected: 'checked_in' },
    { status: 'approved', now: '11T18:00', expected: 'checked_out' },
  ] as const)('is $expected for $status at $now', ({ status, now, expected }) => {
    const shift = createShift('11T09:00', '11T17:00');
    expect(getAttendanceState({ status, shift }, toInstant(now))).toBe(expected);
  });
});

describe('workedMinutes for 09:00–17:00 with a 30-minute break', () => {
  test.each([
    { checkIn: '11T08:45', checkOut: '11T17:40', expected: 450 },
    { checkIn: '11T09:20', checkOut: '11T16:00', expected: 370 },
    { checkIn: '11T09:00', checkOut: '11T09:10', expected: 0 },
    { checkIn: '11T08:46', checkOut: '11T08:50', expected: 0 },
  ])('is $expected from $checkIn to $checkOut', ({ checkIn, checkOut, expected }) => {
    const clockedTimes = { checkInAt: toInstant(checkIn), checkOutAt: toInstant(checkOut) };
    expect(workedMinutes(createShift('11T09:00', '11T17:00'), clockedTimes)).toBe(expected);
  });
});

describe('validateHoursInput', () => {
  test.each([
    '7:30',
    ' 07:30 ',
    '7.5',
    '7,50',
    '7.5 h',
    '7h30',
    '7H 30M',
    '7 hours 30 minutes',
    '7 horas 30 minutos',
    '450 min',
  ])('parses %j as 450 minutes', (input) => {
    expect(validateHoursInput(input)).toEqual({ ok: true, value: 450 });
  });

  test.each(['', 'seven', '-1', '7:5', '7:75', '1,850', '1e1', '24:01', '450'])('rejects %j', (input) => {
    expect(validateHoursInput(input).ok).toBe(false);
  });

  test.each([formatHoursInput, formatDuration])(
    'parses every output of %o up to 24 hours',
    (formatMinutes) => {
      for (let minutes = 0; minutes <= 1440; minutes++) {
        expect(validateHoursInput(formatMinutes(minutes))).toEqual({ ok: true, value: minutes });
      }
    },
  );
});
