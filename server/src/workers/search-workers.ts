import { id, type Page } from '@relevo/domain/api/common';
import type { WorkerSearchQuery } from '@relevo/domain/api/ops-workers';
import type { WorkerSummary } from '@relevo/domain/api/user';
import { sql, type Expression } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/tables';
import { buildSearchCondition, UNINDEXED_SEARCH_TEXT } from '../db/text-search';
import { readCursor, toPage } from '../http/paging';

const SEARCH_TEXT = sql<string>`search_text`;
/** Scanning this many index entries costs about as much as sorting the matches of a term too rare to fill a page. */
export const MAX_SCANNED_WORKERS = 5000;
const cursorSchema = z.tuple([z.string(), id]);

type WorkerRow = WorkerSummary & { searchText: string };

/** A formatted phone number becomes one term of digits. Any other input is split into words. */
function splitSearchTerms(search: string): string[] {
  const isPhoneNumber = /\d/.test(search) && !/\p{L}/u.test(search);
  if (isPhoneNumber) return [search.replace(/\D/g, '')];
  return search.split(/[\s,]+/).filter((term) => term !== '');
}

function readWorkerRows(db: Db, idQuery: Expression<{ id: string }>): Promise<WorkerRow[]> {
  return db
    .selectFrom('users')
    .select(['id', 'authId', 'name', 'tier', 'reliability', SEARCH_TEXT.as('searchText')])
    .where('id', '=', sql<string>`any(array${idQuery})`)
    .orderBy(SEARCH_TEXT)
    .orderBy('id')
    .execute();
}

/**
 * Returns the next `limit + 1` matches. A common term fills the page from the next workers in name order.
 * For any other, the trigram index finds all the matches, which are then sorted.
 */
async function findMatches(db: Db, { search, cursor, limit }: WorkerSearchQuery): Promise<WorkerRow[]> {
  const conditions = splitSearchTerms(search).map(buildSearchCondition);
  const cursorKey = readCursor(cursorSchema, cursor);
  let workerIds = db.selectFrom('users').select('id').where(SEARCH_TEXT, 'is not', null);
  if (cursorKey) workerIds = workerIds.where(sql`(search_text, id)`, '>', sql`(${sql.join(cursorKey)})`);

  const nextWorkers = workerIds
    .select(SEARCH_TEXT.as('searchText'))
    .orderBy(SEARCH_TEXT)
    .orderBy('id')
    .limit(MAX_SCANNED_WORKERS);
  const scanQuery = db
    .selectFrom(nextWorkers.as('nextWorkers'))
    .select('id')
    .where((eb) => eb.and(conditions))
    .orderBy(SEARCH_TEXT)
    .orderBy('id')
    .limit(limit + 1);
  const scannedRows = await readWorkerRows(db, scanQuery);
  if (scannedRows.length > limit) return scannedRows;

  const trigramQuery = workerIds
    .where((eb) => eb.and(conditions))
    .orderBy(UNINDEXED_SEARCH_TEXT)
    .orderBy('id')
    .limit(limit + 1);
  return readWorkerRows(db, trigramQuery);
}

/** Lists, in name order, the workers whose name or contact contains every term, ignoring case and accents. */
export async function searchWorkers(db: Db, query: WorkerSearchQuery): Promise<Page<WorkerSummary>> {
  return toPage(
    await findMatches(db, query),
    query.limit,
    (row) => [row.searchText, row.id],
    ({ searchText, ...worker }) => worker,
  );
}
