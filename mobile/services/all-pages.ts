import type { Page } from '@relevo/domain/api/common';
import { call, type Query } from './client';

const PAGE_SIZE = 100;

/** Follows `nextCursor` to the end. For short lists that the app needs in full. */
export async function fetchAllPages<Item>(path: string, query: Query = {}): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await call('GET', path, { query: { ...query, cursor, limit: PAGE_SIZE } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
