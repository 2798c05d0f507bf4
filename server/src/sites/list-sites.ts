import { id, type Page } from '@relevo/domain/api/common';
import type { OpsSite, SiteListQuery } from '@relevo/domain/api/ops-sites';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/tables';
import { buildSearchCondition } from '../db/text-search';
import { readCursor, toPage } from '../http/paging';
import { toSiteResponse } from './site-view';

const nameCursorSchema = z.tuple([z.string(), id]);

/** Lists sites by name. Every word of `search` must occur in the name, address or area. */
export async function listSites(
  db: Db,
  { search, isArchived, cursor, limit }: SiteListQuery,
): Promise<Page<OpsSite>> {
  const cursorKey = readCursor(nameCursorSchema, cursor);
  let query = db
    .selectFrom('sites')
    .selectAll()
    .select(sql<string>`lower(name)`.as('sortName'))
    .where('archivedAt', isArchived ? 'is not' : 'is', null)
    .orderBy('sortName')
    .orderBy('id')
    .limit(limit + 1);
  const searchTerms = search?.match(/[^\s,]+/g) ?? [];
  for (const term of searchTerms) query = query.where(buildSearchCondition(term));
  if (cursorKey) query = query.where(sql<boolean>`(lower(name), id) > (${sql.join(cursorKey)})`);
  return toPage(await query.execute(), limit, (row) => [row.sortName, row.id], toSiteResponse);
}
