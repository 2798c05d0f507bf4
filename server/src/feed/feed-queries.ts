import type { Page, PageQuery } from '@relevo/domain/api/common';
import type { DayCount, DayCounts, FeedShift, NearbySummaryRow } from '@relevo/domain/api/feed';
import { utcMidnight } from '@relevo/domain/calendar-date';
import { toFeedShift } from '@relevo/domain/feed-shift';
import { cellsAround } from '@relevo/domain/geo';
import { DAY_MS, HOUR_MS } from '@relevo/domain/time';
import type { FeedCriteria } from '@relevo/domain/visibility';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { byInstant, readCursor, toPage } from '../http/paging';
import { toShift, type ShiftViewRow } from '../shifts/shift-view';
import { DAY_COUNTS_SQL, FEED_PAGE_SQL, NEARBY_SUMMARY_SQL } from './feed-sql';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
/** Exceeds the UTC offset of every time zone. */
const TIME_ZONE_MARGIN_MS = 15 * HOUR_MS;

const selectFeedPage = prepared<unknown[], ShiftViewRow>('feed-page', FEED_PAGE_SQL);
const selectDayCounts = prepared<unknown[], DayCount>('feed-day-counts', DAY_COUNTS_SQL);
const selectNearbySummary = prepared<unknown[], NearbySummaryRow>('feed-nearby-summary', NEARBY_SUMMARY_SQL);

interface SortKey {
  startAt: Date;
  id: string;
}

/** Returns the latest of `now`, `from` and `cursor`, because an index scan seeks to only one lower bound. */
function getLowerBound(now: Date, from: string | undefined, cursor: string | undefined): SortKey {
  const fromMs = from ? utcMidnight(from) - TIME_ZONE_MARGIN_MS : 0;
  const filterBound = { startAt: new Date(Math.max(now.getTime(), fromMs)), id: MAX_UUID };
  const cursorKey = readCursor(byInstant, cursor);
  if (!cursorKey) return filterBound;
  const [startAt, id] = cursorKey;
  return startAt > filterBound.startAt ? { startAt, id } : filterBound;
}

/** Returns the values of $1 to $13 for the statements in feed-sql.ts. */
export function toCriteriaParameters(criteria: FeedCriteria, now: Date, cursor?: string): unknown[] {
  const { from, to } = criteria;
  const lowerBound = getLowerBound(now, from, cursor);
  return [
    cellsAround(criteria, criteria.radiusKm),
    criteria.roleIds,
    criteria.lat,
    criteria.lng,
    criteria.radiusKm,
    criteria.tier,
    criteria.minRateCents,
    criteria.weekMask,
    from ?? '-infinity',
    to ?? 'infinity',
    lowerBound.startAt,
    lowerBound.id,
    to ? new Date(utcMidnight(to) + DAY_MS + TIME_ZONE_MARGIN_MS) : 'infinity',
  ];
}

export async function readFeedPage(
  { pool, clock }: Context,
  criteria: FeedCriteria,
  { cursor, limit }: PageQuery,
): Promise<Page<FeedShift>> {
  const rows = await selectFeedPage(pool, ...toCriteriaParameters(criteria, clock.now(), cursor), limit + 1);
  return toPage(
    rows,
    limit,
    (row) => [row.startAt, row.id],
    (row) => toFeedShift(toShift(row), criteria),
  );
}

export async function readDayCounts({ pool, clock }: Context, criteria: FeedCriteria): Promise<DayCounts> {
  const now = clock.now();
  const items = await selectDayCounts(pool, ...toCriteriaParameters(criteria, now));
  return { items, countedAt: now.toISOString() };
}

export function readNearbySummary(
  { pool, clock }: Context,
  criteria: FeedCriteria,
): Promise<NearbySummaryRow[]> {
  return selectNearbySummary(pool, ...toCriteriaParameters(criteria, clock.now()));
}
