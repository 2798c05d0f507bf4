import type { PageQuery } from '@relevo/domain/api/common';
import { getFeedDistanceKm } from '@relevo/domain/feed-shift';
import type { Point } from '@relevo/domain/geo';
import { estimatedCents } from '@relevo/domain/pay';
import type { FeedCriteria } from '@relevo/domain/visibility';
import type { Pool } from 'pg';
import type { Context } from '../context';
import { createBatchLoader } from '../db/batch-loader';
import { prepared } from '../db/prepared';
import { byInstant, readCursor, toPage } from '../http/paging';
import { getShiftSortKey, type ShiftViewRow } from '../shifts/shift-view';
import { toCriteriaRecord } from './criteria-sql';
import { FEED_PAGES_SQL, type PageRecord, type PageRow, type ShiftTerms } from './page-sql';

interface FeedRow extends ShiftViewRow {
  terms: ShiftTerms;
}

const selectFeedPages = prepared<[string], PageRow>('feed-pages', FEED_PAGES_SQL);

function toFeedRows({ shiftJsonLines, termsJson }: PageRow): FeedRow[] {
  const shiftJsons = shiftJsonLines.split('\n');
  const termsList: ShiftTerms[] = JSON.parse(termsJson);
  return termsList.map((terms, index) => ({ terms, shiftJson: shiftJsons[index] as string }));
}

async function readPages(pool: Pool, records: PageRecord[]): Promise<FeedRow[][]> {
  const pageRows = await selectFeedPages(pool, JSON.stringify(records));
  return pageRows.map(toFeedRows);
}

// Several small batches, so that concurrent pages still spread over the database's cores.
const loadFeedRows = createBatchLoader(readPages, { maxBatchSize: 8, concurrency: 3 });

export function toPageRecord(criteria: FeedCriteria, now: Date, { cursor, limit }: PageQuery): PageRecord {
  return { row_limit: limit + 1, ...toCriteriaRecord(criteria, now, readCursor(byInstant, cursor)) };
}

function toFeedShiftJson({ terms, shiftJson }: FeedRow, origin: Point): string {
  const computedMembers = `"distanceKm":${getFeedDistanceKm(origin, terms)},"estimatedCents":${estimatedCents(terms)}`;
  return `{${computedMembers},${shiftJson.slice('{'.length)}`;
}

/** Returns the JSON of a `Page<FeedShift>`. Parsing the rows and serialising them again would double its cost. */
export async function readFeedPageJson(
  { pool, clock }: Context,
  criteria: FeedCriteria,
  query: PageQuery,
): Promise<string> {
  const rows = await loadFeedRows(pool, toPageRecord(criteria, clock.now(), query));
  const page = toPage(rows, query.limit, getShiftSortKey, (row) => toFeedShiftJson(row, criteria));
  return `{"items":[${page.items.join()}],"nextCursor":${JSON.stringify(page.nextCursor)}}`;
}
