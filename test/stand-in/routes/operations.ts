import { randomUUID } from 'node:crypto';
import { shiftPostingSchema, type PostedShift } from '@relevo/domain/api/ops-shifts';
import { newSiteSchema, type OpsSite } from '@relevo/domain/api/ops-sites';
import { waitingCountQuerySchema, type WaitingCount } from '@relevo/domain/api/ops-today';
import type { Shift } from '@relevo/domain/api/shift';
import { CURRENCY, estimatedCents } from '@relevo/domain/pay';
import { resolvePostingRanges } from '@relevo/domain/shift-schedule';
import { getTimesheetFlags } from '@relevo/domain/timesheet';
import { parseInput } from '@relevo/server/http/validation';
import type { Route, RouteRequest } from '../route';
import { getById } from '../store';

/** The stand-in has no time zone boundary data. */
const DEFAULT_TIME_ZONE = 'America/Chicago';

function createSite({ store, body }: RouteRequest): OpsSite {
  const fields = parseInput(newSiteSchema, body);
  const site = { id: randomUUID(), instructions: '', timeZone: DEFAULT_TIME_ZONE, ...fields };
  store.sites.push(site);
  return { ...site, isArchived: false };
}

function postShifts({ store, user, body, now }: RouteRequest): PostedShift {
  const posting = parseInput(shiftPostingSchema, body);
  const {
    siteId,
    roleId,
    breakMin,
    rateCents,
    headcount,
    minTier,
    dressCode = '',
    instructions = '',
  } = posting;
  const terms = { siteId, roleId, breakMin, rateCents, headcount, minTier, dressCode, instructions };
  const site = getById(store.sites, siteId);
  const shifts = resolvePostingRanges(posting, site.timeZone, now).map((range): Shift => ({
    ...terms,
    id: randomUUID(),
    site,
    startAt: range.startAt.toISOString(),
    endAt: range.endAt.toISOString(),
    estimatedCents: estimatedCents({ ...terms, ...range }),
    currency: CURRENCY,
    bookedCount: 0,
    status: 'open',
    version: 1,
    postedBy: user.id,
    createdAt: now.toISOString(),
  }));
  store.shifts.push(...shifts);
  return { ...shifts[0], shiftIds: shifts.map((shift) => shift.id) };
}

function countWaitingItems({ store, query, now }: RouteRequest): WaitingCount {
  const { queue } = parseInput(waitingCountQuerySchema, query);
  const itemsByQueue = {
    verifications: store.verifications.filter(({ status }) => status === 'pending'),
    timesheets: store.bookings.filter(
      (booking) =>
        booking.status === 'submitted' || getTimesheetFlags(booking, now).includes('never_checked_in'),
    ),
    reviews: [],
    payouts: store.payouts.filter(({ status }) => status === 'failed'),
  };
  return { waitingCount: itemsByQueue[queue].length };
}

export const OPERATIONS_ROUTES: Route[] = [
  { pattern: 'POST /ops/sites', access: 'ops', handle: createSite },
  { pattern: 'POST /ops/shifts', access: 'ops', handle: postShifts },
  { pattern: 'GET /ops/waiting-count', access: 'ops', handle: countWaitingItems },
];
