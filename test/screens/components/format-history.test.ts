import type { ShiftTerms } from '@relevo/domain/history-events';
import { formatHistoryTitle, formatShiftChanges } from '@/components/history/format-history';
import '@/locales/register-ops';

const TERMS: ShiftTerms = {
  siteName: 'Harbor Hall',
  timeZone: 'America/Chicago',
  roleId: 'server',
  startAt: '2027-01-11T15:00:00Z',
  endAt: '2027-01-11T23:00:00Z',
  breakMin: 30,
  rateCents: 1800,
  headcount: 5,
  minTier: 'new',
  dressCode: '',
  instructions: '',
};

test('a shift edit lists only the terms that changed', () => {
  const after = { ...TERMS, rateCents: 1950, dressCode: 'All black' };
  expect(formatShiftChanges({ before: TERMS, after }, 'en')).toEqual([
    'Hourly rate: $18.00 → $19.50',
    'Dress code: none → All black',
  ]);
});

test("attendance with no check-out shows the check-in in the site's time zone", () => {
  const details = { checkInAt: TERMS.startAt, checkOutAt: null, timeZone: TERMS.timeZone };
  const title = formatHistoryTitle({ action: 'attendance_recorded', details }, 'en');
  expect(title).toMatch(/^Check-in recorded: 9:00\sAM$/);
});
