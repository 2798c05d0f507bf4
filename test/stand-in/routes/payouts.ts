import { pageQuery } from '@relevo/domain/api/common';
import { outcomeSchema, queuePayoutsSchema } from '@relevo/domain/api/ops-payouts';
import type { Earnings } from '@relevo/domain/api/payouts';
import { summariseEarnings, type EarningsRecords } from '@relevo/domain/earnings';
import { sumCents } from '@relevo/domain/pay';
import {
  createNotApprovedError,
  findOutcomeError,
  isRepeatedOutcome,
  toManualFailureReason,
} from '@relevo/domain/payouts';
import { siteDate } from '@relevo/domain/site-time';
import { parseInput } from '@relevo/server/http/validation';
import { createPayout, toPayoutDetail, updatePayout } from '../payout-records';
import { paginateItems, type Route, type RouteRequest } from '../route';
import { filterByUser, getById } from '../store';

function getEarnings({ store, user, query, now, locale }: RouteRequest): Earnings {
  const bookings = filterByUser(store.bookings, user);
  const payouts = filterByUser(store.payouts, user).map((payout) => toPayoutDetail(store, payout, locale));
  const records: EarningsRecords = {
    earnedCents: sumCents(bookings.flatMap((booking) => booking.payLines)),
    paidCents: sumCents(payouts.filter(({ status }) => status === 'paid')),
    recentLines: [],
    submittedTimesheets: [],
  };
  for (const { status, shift, payLines, checkInAt, checkOutAt } of bookings) {
    const date = siteDate(shift.startAt, shift.site.timeZone);
    records.recentLines.push({ date, amountCents: sumCents(payLines) });
    if (status === 'submitted') {
      records.submittedTimesheets.push({ ...shift, date, checkInAt: checkInAt!, checkOutAt: checkOutAt! });
    }
  }

  const today = siteDate(now, bookings.at(-1)?.shift.site.timeZone ?? 'UTC');
  return {
    ...summariseEarnings(records, today),
    payouts: paginateItems(payouts, parseInput(pageQuery, query)),
  };
}

function getOwnPayout({ store, user, id, locale }: RouteRequest) {
  return toPayoutDetail(store, getById(filterByUser(store.payouts, user), id), locale);
}

function queuePayouts({ store, body, now, locale }: RouteRequest) {
  const { bookingIds } = parseInput(queuePayoutsSchema, body);
  const approvedIds = store.bookings.filter(({ status }) => status === 'approved').map(({ id }) => id);
  if (bookingIds?.some((id) => !approvedIds.includes(id))) throw createNotApprovedError();
  const selectedIds = bookingIds ?? approvedIds;

  const items = [];
  for (const worker of store.users) {
    const bookings = filterByUser(store.bookings, worker)
      .filter(({ id }) => selectedIds.includes(id))
      .filter(({ payLines }) => payLines.some((line) => line.payoutId === null && line.amountCents > 0));
    if (bookings.length > 0) items.push(toPayoutDetail(store, createPayout(store, bookings, now), locale));
  }
  return { items, nextCursor: null };
}

function recordOutcome({ store, user, id, body, now, locale }: RouteRequest) {
  const { status, providerRef, failureReason } = parseInput(outcomeSchema, body);
  const payout = getById(store.payouts, id);
  const payoutState = { ...payout, attemptId: null, channel: null };
  const outcome = { status, actorId: user.id };
  if (isRepeatedOutcome(payoutState, outcome)) return toPayoutDetail(store, payout, locale);
  const error = findOutcomeError(payoutState, outcome, false);
  if (error) throw error;

  updatePayout(store, payout, {
    status,
    providerRef: providerRef || payout.providerRef,
    failureReason: status === 'failed' ? toManualFailureReason(failureReason) : null,
    paidAt: status === 'paid' ? now.toISOString() : null,
    recordedBy: user.id,
  });
  return toPayoutDetail(store, payout, locale);
}

export const PAYOUT_ROUTES: Route[] = [
  { pattern: 'GET /earnings', access: 'worker', handle: getEarnings },
  { pattern: 'GET /payouts/:id', access: 'account', handle: getOwnPayout },
  { pattern: 'POST /ops/payouts', access: 'ops', handle: queuePayouts },
  { pattern: 'POST /ops/payouts/:id/outcome', access: 'ops', handle: recordOutcome },
];
