import type { BookingDetail, BookingPayLine } from '@relevo/domain/api/attendance';
import { getBookingDisplayStatus, getBookingPay } from '@relevo/domain/booking-pay';
import { expect, test } from 'vitest';

const NOW = '2027-01-08T15:00:00Z';
const SHIFT = {
  startAt: '2027-01-07T15:00:00Z',
  endAt: '2027-01-07T23:00:00Z',
  breakMin: 30,
  rateCents: 1800,
};

function createBooking(status: BookingDetail['status'], payLines: Partial<BookingPayLine>[] = []) {
  return { status, shift: SHIFT, payLines } as BookingDetail;
}

test.each([
  { payoutStatuses: [null], expected: 'approved' },
  { payoutStatuses: ['sent'], expected: 'approved' },
  { payoutStatuses: ['failed'], expected: 'payout_failed' },
  { payoutStatuses: ['paid'], expected: 'paid' },
  { payoutStatuses: ['paid', 'queued'], expected: 'approved' },
] as const)(
  'a booking with payouts $payoutStatuses is displayed as $expected',
  ({ payoutStatuses, expected }) => {
    const payLines = payoutStatuses.map((payoutStatus) => ({ amountCents: 900, payoutStatus }));
    expect(getBookingDisplayStatus(createBooking('approved', payLines), NOW)).toBe(expected);
  },
);

test("a booking's pay includes its corrections", () => {
  const booking = createBooking('approved', [
    { minutes: 420, amountCents: 12600 },
    { minutes: 30, amountCents: 900 },
  ]);
  expect(getBookingPay(booking, NOW)).toMatchObject({ minutes: 450, amountCents: 13500 });
});

test.each(['booked', 'cancelled', 'no_show'] as const)(
  'a %s booking has no pay after its shift',
  (status) => {
    expect(getBookingPay(createBooking(status), NOW)).toBeNull();
  },
);
