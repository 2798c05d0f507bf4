import { id, type Page } from '@relevo/domain/api/common';
import type { WorkerSearchQuery } from '@relevo/domain/api/ops-workers';
import type { WorkerSummary } from '@relevo/domain/api/user';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/tables';
import { buildSearchCondition, UNINDEXED_SEARCH_TEXT } from '../db/text-search';
import { readCursor, toPage } from '../http/paging';

const SEARCH_TEXT = sql<string>`search_text`;
export const MAX_SCANNED_WORKERS = 1000;
const cursorSchema = z.tuple([z.string(), id]);

/** A formatted phone number becomes one term of digits. Any other input is split into words. */
function splitSearchTerms(search: string): string[] {
  const isPhoneNumber = /\d/.test(search) && !/\p{L}/u.test(search);
  if (isPhoneNumber) return [search.replace(/\D/g, '')];
  return search.split(/[\s,]+/).filter((term) => term !== '');
}

/**
 * Returns the ids of the next `limit + 1` matches. A common term fills the page from the next few workers in name
 * order. For any other, the trigram index finds all the matches, which are then sorted.
 */
async function findMatchingIds(db: Db, { search, cursor, limit }: WorkerSearchQuery): Promise<string[]> {
  const conditions = splitSearchTerms(search).map(buildSearchCondition);
  const cursorKey = readCursor(cursorSchema, cursor);
  let workers = db
    .selectFrom('users')
    .select(['id', SEARCH_TEXT.as('searchText')])
    .where(SEARCH_TEXT, 'is not', null);
  if (cursorKey) workers = workers.where(sql`(search_text, id)`, '>', sql`(${sql.join(cursorKey)})`);

  const nextWorkers = workers.orderBy(SEARCH_TEXT).orderBy('id').limit(MAX_SCANNED_WORKERS);
  const nextMatches = await db
    .selectFrom(nextWorkers.as('nextWorkers'))
    .select('id')
    .where((eb) => eb.and(conditions))
    .orderBy(SEARCH_TEXT)
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  if (nextMatches.length > limit) return nextMatches.map((row) => row.id);

  const matches = await workers
    .where((eb) => eb.and(conditions))
    .orderBy(UNINDEXED_SEARCH_TEXT)
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return matches.map((row) => row.id);
}

/** Lists, in name order, the workers whose name or contact contains every term, ignoring case and accents. */
export async function searchWorkers(db: Db, query: WorkerSearchQuery): Promise<Page<WorkerSummary>> {
  const matchingIds = await findMatchingIds(db, query);
  const rows = await db
    .selectFrom('users')
    .select(['id', 'authId', 'name', 'tier', 'reliability', SEARCH_TEXT.as('searchText')])
    .where('id', '=', sql<string>`any(${matchingIds})`)
    .orderBy(SEARCH_TEXT)
    .orderBy('id')
    .execute();
  return toPage(
    rows,
    query.limit,
    (row) => [row.searchText, row.id],
    (row) => ({
      id: row.id,
      authId: row.authId,
      name: row.name,
      tier: row.tier,
      reliability: row.reliability,
    }),
  );
}
