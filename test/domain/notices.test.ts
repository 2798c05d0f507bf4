import type { NoticeKind, NoticeValues } from '@relevo/domain/notice-events';
import { isQuietHours } from '@relevo/domain/notices/delivery';
import { formatNotice } from '@relevo/domain/notices/format-notice';
import type { ShiftLabel } from '@relevo/domain/shift-label';
import { describe, expect, test } from 'vitest';

const shift: ShiftLabel = {
  shiftId: 's1',
  roleId: 'server',
  siteName: 'Harbor Hall',
  timeZone: 'America/Phoenix',
  startAt: '2027-03-14T09:30:00Z',
  endAt: '2027-03-14T15:30:00Z',
};
const booking = { bookingId: 'b1', shift };
const payout = { payoutId: 'p1', amountCents: 13_500 };
const BOOKING_LINK = '/app/booking/b1';

const CASES: { [Kind in NoticeKind]: { values: NoticeValues[Kind]; expectedLink: string } } = {
  verification_approved: { values: { roleId: 'server' }, expectedLink: '/app/shifts' },
  verification_rejected: {
    values: { roleId: 'server', reason: 'Blurry' },
    expectedLink: '/app/roles/server',
  },
  role_revoked: {
    values: { roleId: 'server', reason: 'Expired', cancelledBookings: 2 },
    expectedLink: '/app/roles/server',
  },
  payout_email_changed: { values: {}, expectedLink: '/app/settings' },
  booked: { values: { ...booking, estimatedCents: 13_500 }, expectedLink: BOOKING_LINK },
  waitlist_booked: { values: { ...booking, estimatedCents: 13_500 }, expectedLink: BOOKING_LINK },
  waitlist_spot_open: { values: { shift }, expectedLink: '/app/shift/s1' },
  reminder_day: { values: { ...booking, freeCancel: false }, expectedLink: BOOKING_LINK },
  reminder_soon: { values: booking, expectedLink: BOOKING_LINK },
  new_shifts: { values: { count: 3, first: shift }, expectedLink: '/app/shifts' },
  shift_changed: {
    values: { ...booking, before: shift, changes: ['time', 'site'], freeCancel: true },
    expectedLink: BOOKING_LINK,
  },
  shift_cancelled: { values: { ...booking, reason: 'Snow' }, expectedLink: BOOKING_LINK },
  shift_message: { values: { ...booking, message: 'Use door 4' }, expectedLink: BOOKING_LINK },
  attendance_recorded: { values: { ...booking, reason: 'No signal' }, expectedLink: BOOKING_LINK },
  hours_approved: {
    values: { ...booking, minutes: 450, payCents: 13_500, reason: null },
    expectedLink: BOOKING_LINK,
  },
  no_show: { values: booking, expectedLink: BOOKING_LINK },
  tier_changed: { values: { from: 'new', to: 'trusted' }, expectedLink: '/app/profile' },
  payout_paid: { values: payout, expectedLink: '/app/payout/p1' },
  payout_failed: { values: payout, expectedLink: '/app/payout/p1' },
  review_answered: { values: { ...booking, upheld: true, answer: 'Confirmed' }, expectedLink: BOOKING_LINK },
};

describe.each(Object.keys(CASES) as NoticeKind[])('%s', (kind) => {
  const { values, expectedLink } = CASES[kind];

  test(`links to ${expectedLink}`, () => {
    expect(formatNotice({ kind, values }, 'en').link).toBe(expectedLink);
  });

  test('has a translated title and body', () => {
    const english = formatNotice({ kind, values }, 'en');
    const spanish = formatNotice({ kind, values }, 'es');
    expect(spanish.title).not.toBe(english.title);
    expect(spanish.body).not.toBe(english.body);
  });
});

test("a notice states times in the site's time zone", () => {
  expect(formatNotice({ kind: 'reminder_soon', values: booking }, 'en').body).toContain(
    'Sun, Mar 14 · 2:30 – 8:30',
  );
});

test('a demotion does not congratulate', () => {
  const { body } = formatNotice({ kind: 'tier_changed', values: { from: 'top', to: 'trusted' } }, 'en');
  expect(body).toContain('how to move back up');
});

test.each([
  { time: '07:59', expected: true },
  { time: '08:00', expected: false },
  { time: '20:59', expected: false },
  { time: '21:00', expected: true },
])('isQuietHours at $time is $expected', ({ time, expected }) => {
  expect(isQuietHours(`2027-01-07T${time}:00-06:00`, 'America/Chicago')).toBe(expected);
});
