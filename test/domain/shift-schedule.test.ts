import { estimatedCents } from '@relevo/domain/pay';
import { resolvePostingRanges } from '@relevo/domain/shift-schedule';
import { expect, test } from 'vitest';
import { TEST_START } from '../support/clock';

const DEFAULT_SCHEDULE = { date: '2027-01-11', start: '09:00', end: '17:00', breakMin: 30 };

function resolveRanges(overrides: object) {
  return resolvePostingRanges({ ...DEFAULT_SCHEDULE, ...overrides }, 'America/Chicago', TEST_START);
}

function listStartTimes(overrides: object) {
  return resolveRanges(overrides).map((range) => range.startAt.toISOString());
}

test.each([
  { date: '2027-01-11', expectedCents: 13_500 },
  { date: '2027-03-13', expectedCents: 11_700 },
  { date: '2027-11-06', expectedCents: 15_300 },
])('22:00–06:00 from $date pays $expectedCents cents', ({ date, expectedCents }) => {
  const [range] = resolveRanges({ date, start: '22:00', end: '06:00' });
  expect(estimatedCents({ ...range, breakMin: 30, rateCents: 1800 })).toBe(expectedCents);
});

test('an ambiguous local time resolves to its first occurrence', () => {
  expect(listStartTimes({ date: '2027-11-07', start: '01:30', end: '09:00' })).toEqual([
    '2027-11-07T06:30:00.000Z',
  ]);
});

test('a weekly 09:00 stays 09:00 across a clock change', () => {
  const startTimes = listStartTimes({ date: '2027-03-08', repeatWeekdays: [1], repeatUntil: '2027-03-15' });
  expect(startTimes).toEqual(['2027-03-08T15:00:00.000Z', '2027-03-15T14:00:00.000Z']);
});

test('a series contains only the selected weekdays', () => {
  const startTimes = listStartTimes({ repeatWeekdays: [7, 3], repeatUntil: '2027-01-19' });
  expect(startTimes).toEqual(['2027-01-13T15:00:00.000Z', '2027-01-17T15:00:00.000Z']);
});

test('a shift of exactly 16 hours is accepted', () => {
  expect(resolveRanges({ end: '01:00' })).toHaveLength(1);
});

test.each([
  { title: 'a past date', overrides: { date: '2027-01-06' }, fieldName: 'date' },
  { title: 'a start equal to the current time', overrides: { date: '2027-01-07' }, fieldName: 'start' },
  { title: 'equal times', overrides: { end: '09:00' }, fieldName: 'end' },
  { title: 'more than 16 hours', overrides: { end: '01:01' }, fieldName: 'end' },
  { title: 'a break as long as the shift', overrides: { breakMin: 480 }, fieldName: 'breakMin' },
  { title: 'a nonexistent start', overrides: { date: '2027-03-14', start: '02:30' }, fieldName: 'start' },
  { title: 'a series without a last day', overrides: { repeatWeekdays: [1] }, fieldName: 'repeatUntil' },
  {
    title: 'a series over 90 days',
    overrides: { repeatWeekdays: [1], repeatUntil: '2027-04-12' },
    fieldName: 'repeatUntil',
  },
  {
    title: 'a series with no matching day',
    overrides: { repeatWeekdays: [5], repeatUntil: '2027-01-12' },
    fieldName: 'repeatWeekdays',
  },
])('$title is an error on $fieldName', ({ overrides, fieldName }) => {
  const expectedError = { status: 400, extras: { fields: { [fieldName]: expect.anything() } } };
  expect(() => resolveRanges(overrides)).toThrow(expect.objectContaining(expectedError));
});
