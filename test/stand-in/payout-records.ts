import { randomUUID } from 'node:crypto';
import type { BookingDetail } from '@relevo/domain/api/attendance';
import type { PayoutDetail } from '@relevo/domain/api/payouts';
import type { User } from '@relevo/domain/api/user';
import { sumCents } from '@relevo/domain/pay';
import type { Locale } from '@relevo/domain/wording';
import { filterByUser, getById, type PayoutRecord, type Store } from './store';

/** Applies `changes` to `payout` and copies its state to its pay lines. */
export function updatePayout(store: Store, payout: PayoutRecord, changes: Partial<PayoutRecord> = {}): void {
  Object.assign(payout, changes);
  for (const line of payout.bookingIds.flatMap((id) => getById(store.bookings, id).payLines)) {
    line.payoutId = payout.id;
    line.payoutStatus = payout.status;
    line.paidAt = payout.paidAt;
  }
}

/** `bookings` are one worker's approved bookings that are in no payout. */
export function createPayout(store: Store, bookings: BookingDetail[], now: Date): PayoutRecord {
  const payout: PayoutRecord = {
    id: randomUUID(),
    userId: bookings[0].userId,
    bookingIds: bookings.map((booking) => booking.id),
    amountCents: sumCents(bookings.flatMap((booking) => booking.payLines)),
    status: 'queued',
    providerRef: null,
    failureReason: null,
    recordedBy: null,
    createdAt: now.toISOString(),
    paidAt: null,
    timeZone: bookings[0].shift.site.timeZone,
  };
  store.payouts.unshift(payout);
  updatePayout(store, payout);
  return payout;
}

export function retryFailedPayouts(store: Store, user: User): void {
  for (const payout of filterByUser(store.payouts, user)) {
    if (payout.status !== 'failed') continue;
    updatePayout(store, payout, { status: 'queued', failureReason: null, recordedBy: null });
  }
}

export function toPayoutDetail(store: Store, payout: PayoutRecord, locale: Locale): PayoutDetail {
  const bookings = payout.bookingIds.map((id) => getById(store.bookings, id));
  return {
    ...payout,
    failureReason: payout.failureReason?.[locale] ?? null,
    payoutEmail: getById(store.users, payout.userId).payoutEmail!,
    lines: bookings.flatMap(({ id, shift, payLines }) =>
      payLines.map((line) => ({ ...line, bookingId: id, shift })),
    ),
    shifts: bookings.map((booking) => booking.shift),
  };
}
