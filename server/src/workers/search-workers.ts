import { id, type Page } from '@relevo/domain/api/common';
import type { WorkerSearchQuery } from '@relevo/domain/api/ops-workers';
import type { WorkerSummary } from '@relevo/domain/api/user';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/tables';
import { buildSearchCondition } from '../db/text-search';
import { readCursor, toPage } from '../http/paging';

const SEARCH_TEXT = sql<string>`search_text`;
/** Sorts like SEARCH_TEXT, but matches no index. */
const UNINDEXED_SEARCH_TEXT = sql<string>`search_text || ''`;
const MIN_SELECTIVE_SEARCH_LENGTH = 3;
const cursorSchema = z.tuple([z.string(), id]);

/** A formatted phone number becomes one term of digits. Any other input is split into words. */
function splitSearchTerms(search: string): string[] {
  const isPhoneNumber = /\d/.test(search) && !/\p{L}/u.test(search);
  if (isPhoneNumber) return [search.replace(/\D/g, '')];
  return search.split(/[\s,]+/).filter((term) => term !== '');
}

/** Lists, in name order, the workers whose name or contact contains every term, ignoring case and accents. */
export async function searchWorkers(
  db: Db,
  { search, cursor, limit }: WorkerSearchQuery,
): Promise<Page<WorkerSummary>> {
  // Selects only indexed columns, so that a scan in name order reads no table row until it has a page of matches.
  let idQuery = db.selectFrom('users').select('id').where(SEARCH_TEXT, 'is not', null);
  for (const term of splitSearchTerms(search)) {
    idQuery = idQuery.where(buildSearchCondition(term));
  }
  const cursorKey = readCursor(cursorSchema, cursor);
  if (cursorKey) idQuery = idQuery.where(sql`(search_text, id)`, '>', sql`(${sql.join(cursorKey)})`);
  // The matches of a first name are adjacent in name order, so a scan in that order may read the whole index before
  // it finds one. A selective search is made to use the trigram index and sort its matches.
  const isSelective = search.length >= MIN_SELECTIVE_SEARCH_LENGTH;
  idQuery = idQuery
    .orderBy(isSelective ? UNINDEXED_SEARCH_TEXT : SEARCH_TEXT)
    .orderBy('id')
    .limit(limit + 1);

  const rows = await db
    .selectFrom('users')
    .select(['id', 'authId', 'name', 'tier', 'reliability', SEARCH_TEXT.as('searchText')])
    .where('id', 'in', idQuery)
    .orderBy(SEARCH_TEXT)
    .orderBy('id')
    .execute();
  return toPage(
    rows,
    limit,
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
