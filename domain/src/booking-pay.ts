import type { BookingDetail } from './api/attendance';
import { paidMinutes, payCents, sumCents } from './pay';
import type { BookingStatus } from './statuses';
import { epochMs, type Instant } from './time';
import { getWorkedMinutes } from './timesheet';

/** A booking's status refined by the clock and its payouts. `missed` is an ended shift with no check-in. */
export type BookingDisplayStatus = BookingStatus | 'missed' | 'paid' | 'payout_failed';

interface BookingPay {
  state: 'estimated' | 'pending' | 'approved' | 'paid';
  minutes: number;
  amountCents: number;
}

function isFullyPaid({ payLines }: BookingDetail): boolean {
  const payableLines = payLines.filter((line) => line.amountCents !== 0);
  return payableLines.length > 0 && payableLines.every((line) => line.payoutStatus === 'paid');
}

export function getBookingDisplayStatus(booking: BookingDetail, now: Instant): BookingDisplayStatus {
  if (booking.payLines.some((line) => line.payoutStatus === 'failed')) return 'payout_failed';
  if (booking.payLines.length > 0) return isFullyPaid(booking) ? 'paid' : 'approved';
  if (booking.status === 'booked' && epochMs(now) >= epochMs(booking.shift.endAt)) return 'missed';
  return booking.status;
}

/** Returns the booking's pay with corrections included, or null when it earns nothing. */
export function getBookingPay(booking: BookingDetail, now: Instant): BookingPay | null {
  const { payLines, shift } = booking;
  if (payLines.length > 0) {
    return {
      state: isFullyPaid(booking) ? 'paid' : 'approved',
      minutes: payLines.reduce((total, line) => total + line.minutes, 0),
      amountCents: sumCents(payLines),
    };
  }

  const status = getBookingDisplayStatus(booking, now);
  if (status === 'submitted') {
    const minutes = getWorkedMinutes(booking);
    return { state: 'pending', minutes, amountCents: payCents(minutes, shift.rateCents) };
  }
  if (status === 'booked' || status === 'checked_in') {
    return { state: 'estimated', minutes: paidMinutes(shift), amountCents: shift.estimatedCents };
  }
  return null;
}
