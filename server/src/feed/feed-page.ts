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
import { FEED_PAGES_SQL, type PageRecord, type PageRow, type PayAndDistanceInputs } from './page-sql';

interface FeedRow extends ShiftViewRow {
  inputs: PayAndDistanceInputs;
}

const selectFeedPages = prepared<[string], PageRow>('feed-pages', FEED_PAGES_SQL);

function toFeedRows({ shiftJsonLines, inputsJson }: PageRow): FeedRow[] {
  const shiftJsons = shiftJsonLines.split('\n');
  const inputsList: PayAndDistanceInputs[] = JSON.parse(inputsJson);
  return inputsList.map((inputs, index) => ({ inputs, shiftJson: shiftJsons[index] as string }));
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

function toFeedShiftJson({ inputs, shiftJson }: FeedRow, origin: Point): string {
  const computedMembers = `"distanceKm":${getFeedDistanceKm(origin, inputs)},"estimatedCents":${estimatedCents(inputs)}`;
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
