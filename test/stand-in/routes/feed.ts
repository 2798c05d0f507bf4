import {
  feedFiltersQuerySchema,
  feedPageQuerySchema,
  searchAreaQuerySchema,
  type DayCounts,
  type FeedShift,
  type NearbySummaryRow,
  type ShiftDetail,
} from '@relevo/domain/api/feed';
import type { Shift } from '@relevo/domain/api/shift';
import { selectSimilarShifts, toFeedShift } from '@relevo/domain/feed-shift';
import { TIERS } from '@relevo/domain/reputation';
import { ROLE_IDS } from '@relevo/domain/roles';
import { siteDate } from '@relevo/domain/site-time';
import {
  createFeedCriteria,
  isShiftVisible,
  redactInstructions,
  resolveSearchArea,
  toVisibilityFields,
  type FeedCriteria,
} from '@relevo/domain/visibility';
import { parseInput } from '@relevo/server/http/validation';
import { compareStartTimes, getBookingState, listHeldBookings } from '../records';
import { paginateItems, type Route, type RouteRequest } from '../route';
import { getById } from '../store';

const getStartDate = (shift: Shift) => siteDate(shift.startAt, shift.site.timeZone);

function listVisibleShifts({ store, now }: RouteRequest, criteria: FeedCriteria): FeedShift[] {
  return store.shifts
    .filter((shift) => isShiftVisible(toVisibilityFields(shift), criteria, now))
    .sort(compareStartTimes)
    .map((shift) => toFeedShift(shift, criteria));
}

function getFeedPage(request: RouteRequest) {
  const query = parseInput(feedPageQuerySchema, request.query);
  return paginateItems(listVisibleShifts(request, createFeedCriteria(request.user, query)), query);
}

function countShiftsByDay(request: RouteRequest): DayCounts {
  const criteria = createFeedCriteria(request.user, parseInput(feedFiltersQuerySchema, request.query));
  const dates = listVisibleShifts(request, criteria).map(getStartDate);
  const items = [...new Set(dates)].map((date) => ({
    date,
    shiftCount: dates.filter((candidate) => candidate === date).length,
  }));
  return { items, countedAt: request.now.toISOString() };
}

function summarizeNearbyShifts(request: RouteRequest) {
  const fullyQualifiedWorker = { ...request.user, roleIds: [...ROLE_IDS], tier: 'top' as const };
  const area = parseInput(searchAreaQuerySchema, request.query);
  const shifts = listVisibleShifts(request, createFeedCriteria(fullyQualifiedWorker, area));

  const items: NearbySummaryRow[] = [];
  for (const roleId of ROLE_IDS) {
    for (const minTier of TIERS) {
      const rates = shifts
        .filter((shift) => shift.roleId === roleId && shift.minTier === minTier)
        .map((shift) => shift.rateCents);
      if (rates.length === 0) continue;
      const rateRange = { minRateCents: Math.min(...rates), maxRateCents: Math.max(...rates) };
      items.push({ roleId, minTier, shiftCount: rates.length, ...rateRange });
    }
  }
  return { items, nextCursor: null };
}

function getShiftDetail(request: RouteRequest): ShiftDetail {
  const { store, user, id, locale } = request;
  const shift = toFeedShift(getById(store.shifts, id), resolveSearchArea(user));
  const { booking, block } = getBookingState(request, shift);
  const blocked = block?.worded(locale) ?? null;
  return redactInstructions(
    { ...shift, blocked, bookingId: booking?.id ?? null, waitlistPosition: null },
    user,
  );
}

function listSimilarShifts(request: RouteRequest) {
  const { store, user, id } = request;
  const candidates = listVisibleShifts(request, createFeedCriteria(user, {}));
  const heldRanges = listHeldBookings(store, user).map((booking) => booking.shift);
  return { items: selectSimilarShifts(getById(store.shifts, id), candidates, heldRanges), nextCursor: null };
}

/** Returns the first listed shift of each other day at the same site. */
function listOtherDayShifts(request: RouteRequest) {
  const target = getById(request.store.shifts, request.id);
  const listedDates = new Set([getStartDate(target)]);
  const items: FeedShift[] = [];
  for (const shift of listVisibleShifts(request, createFeedCriteria(request.user, {}))) {
    if (shift.siteId !== target.siteId || listedDates.has(getStartDate(shift))) continue;
    listedDates.add(getStartDate(shift));
    items.push(shift);
  }
  return { items, nextCursor: null };
}

export const FEED_ROUTES: Route[] = [
  { pattern: 'GET /shifts', access: 'worker', handle: getFeedPage },
  { pattern: 'GET /shifts/day-counts', access: 'worker', handle: countShiftsByDay },
  { pattern: 'GET /shifts/summary', access: 'account', handle: summarizeNearbyShifts },
  { pattern: 'GET /shifts/:id', access: 'worker', handle: getShiftDetail },
  { pattern: 'GET /shifts/:id/similar', access: 'worker', handle: listSimilarShifts },
  { pattern: 'GET /shifts/:id/other-days', access: 'worker', handle: listOtherDayShifts },
];
