import { summariseEarnings, type EarningsRecords } from '@relevo/domain/earnings';
import { expect, test } from 'vitest';

const THURSDAY = '2027-01-07';
const NO_RECORDS: EarningsRecords = {
  earnedCents: 0,
  paidCents: 0,
  recentLines: [],
  submittedTimesheets: [],
};
const HOUR_LATE_TIMESHEET = {
  date: '2027-01-06',
  startAt: '2027-01-06T15:00:00Z',
  endAt: '2027-01-06T23:00:00Z',
  checkInAt: '2027-01-06T16:00:00Z',
  checkOutAt: '2027-01-06T23:00:00Z',
  breakMin: 30,
  rateCents: 1800,
};

test('pending pay uses the worked minutes, not the scheduled ones', () => {
  const summary = summariseEarnings({ ...NO_RECORDS, submittedTimesheets: [HOUR_LATE_TIMESHEET] }, THURSDAY);
  expect(summary.pendingCents).toBe(11700);
});

test('the weeks are six consecutive Mondays that end with the current week', () => {
  const startDates = summariseEarnings(NO_RECORDS, THURSDAY).weeks.map(({ startDate }) => startDate);
  expect(startDates).toEqual([
    '2026-11-30',
    '2026-12-07',
    '2026-12-14',
    '2026-12-21',
    '2026-12-28',
    '2027-01-04',
  ]);
});

test('Sunday ends a week and Monday starts the next', () => {
  const recentLines = [
    { date: '2027-01-03', amountCents: 100 },
    { date: '2027-01-04', amountCents: 20 },
  ];
  expect(summariseEarnings({ ...NO_RECORDS, recentLines }, THURSDAY).weeks.slice(-2)).toEqual([
    { startDate: '2026-12-28', amountCents: 100 },
    { startDate: '2027-01-04', amountCents: 20 },
  ]);
});

test('pending pay counts in its week', () => {
  const summary = summariseEarnings({ ...NO_RECORDS, submittedTimesheets: [HOUR_LATE_TIMESHEET] }, THURSDAY);
  expect(summary.weeks.at(-1)?.amountCents).toBe(11700);
});
