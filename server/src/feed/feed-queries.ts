import type { Page, PageQuery } from '@relevo/domain/api/common';
import type { DayCount, DayCounts, FeedShift, NearbySummaryRow } from '@relevo/domain/api/feed';
import { utcMidnight } from '@relevo/domain/calendar-date';
import { toFeedShift } from '@relevo/domain/feed-shift';
import { listCellsAround, getCircleExtent } from '@relevo/domain/geo';
import { ROLE_IDS } from '@relevo/domain/roles';
import { DAY_MS, HOUR_MS } from '@relevo/domain/time';
import type { FeedCriteria, SearchArea } from '@relevo/domain/visibility';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { byInstant, readCursor, toPage } from '../http/paging';
import { toShift, type ShiftSqlRow } from '../shifts/shift-view';
import { DAY_COUNTS_SQL, FEED_PAGE_SQL, NEARBY_SUMMARY_SQL } from './feed-sql';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
/** Exceeds the UTC offset of every time zone. */
const TIME_ZONE_MARGIN_MS = 15 * HOUR_MS;

const selectFeedPage = prepared<unknown[], ShiftSqlRow>('feed-page', FEED_PAGE_SQL);
const selectDayCounts = prepared<unknown[], DayCount>('feed-day-counts', DAY_COUNTS_SQL);
const selectNearbySummary = prepared<unknown[], NearbySummaryRow>('feed-nearby-summary', NEARBY_SUMMARY_SQL);

/** Returns $1 to $6 of every statement in feed-sql.ts. */
function toAreaParameters(area: SearchArea): unknown[] {
  const extent = getCircleExtent(area, area.radiusKm);
  const crossesAntimeridian = Math.abs(area.lng) + extent.lng >= 180;
  return [
    listCellsAround(area, area.radiusKm),
    area.lat,
    area.lng,
    area.radiusKm,
    extent.lat,
    crossesAntimeridian ? 360 : extent.lng,
  ];
}

function getEarliestStart(criteria: FeedCriteria, now: Date): Date {
  const fromMs = criteria.from ? utcMidnight(criteria.from) - TIME_ZONE_MARGIN_MS : 0;
  return new Date(Math.max(now.getTime(), fromMs));
}

function toCriteriaParameters(criteria: FeedCriteria, afterStartAt: Date): unknown[] {
  const { from, to } = criteria;
  return [
    ...toAreaParameters(criteria),
    criteria.roleIds,
    afterStartAt,
    to ? new Date(utcMidnight(to) + DAY_MS + TIME_ZONE_MARGIN_MS) : 'infinity',
    from ?? null,
    to ?? null,
    criteria.tier,
    criteria.minRateCents,
    criteria.weekMask,
  ];
}

/** Returns the later of `earliestStart` and `cursor`, because an index scan seeks to only one lower bound. */
function getLowerBound(earliestStart: Date, cursor: string | undefined): { startAt: Date; id: string } {
  const cursorKey = readCursor(byInstant, cursor);
  if (cursorKey) {
    const [startAt, id] = cursorKey;
    if (startAt > earliestStart) return { startAt, id };
  }
  return { startAt: earliestStart, id: MAX_UUID };
}

/** Returns the parameters of FEED_PAGE_SQL. */
export function toFeedPageParameters(
  criteria: FeedCriteria,
  now: Date,
  { cursor, limit }: PageQuery,
): unknown[] {
  const lowerBound = getLowerBound(getEarliestStart(criteria, now), cursor);
  return [...toCriteriaParameters(criteria, lowerBound.startAt), lowerBound.id, limit + 1];
}

export async function readFeedPage(
  { pool, clock }: Context,
  criteria: FeedCriteria,
  page: PageQuery,
): Promise<Page<FeedShift>> {
  const rows = await selectFeedPage(pool, ...toFeedPageParameters(criteria, clock.now(), page));
  return toPage(
    rows,
    page.limit,
    (row) => [row.startAt, row.id],
    (row) => toFeedShift(toShift(row), criteria),
  );
}

export async function readDayCounts({ pool, clock }: Context, criteria: FeedCriteria): Promise<DayCounts> {
  const now = clock.now();
  const items = await selectDayCounts(
    pool,
    ...toCriteriaParameters(criteria, getEarliestStart(criteria, now)),
  );
  return { items, countedAt: now.toISOString() };
}

export function readNearbySummary({ pool, clock }: Context, area: SearchArea): Promise<NearbySummaryRow[]> {
  return selectNearbySummary(pool, ...toAreaParameters(area), ROLE_IDS, clock.now());
}
