import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';

interface KeysetOptions<Column> {
  /** Together they must be unique. */
  sortColumns: Column[];
  direction: 'asc' | 'desc';
  /** The values of `sortColumns` in the previous page's last row. Undefined for the first page. */
  cursorKey: unknown[] | undefined;
  limit: number;
}

/** Returns up to `limit + 1` rows of `query` after `cursorKey`. `toPage` detects a next page from the extra row. */
export function readPageRows<Database, Table extends keyof Database, Row>(
  query: SelectQueryBuilder<Database, Table, Row>,
  { sortColumns, direction, cursorKey, limit }: KeysetOptions<NoInfer<StringReference<Database, Table>>>,
): Promise<Row[]> {
  const columnRefs = sortColumns.map((column) => sql.ref(column));
  let pageQuery = query.limit(limit + 1);
  for (const columnRef of columnRefs) pageQuery = pageQuery.orderBy(columnRef, direction);
  if (cursorKey) {
    const operator = direction === 'asc' ? '>' : '<';
    pageQuery = pageQuery.where(sql`(${sql.join(columnRefs)})`, operator, sql`(${sql.join(cursorKey)})`);
  }
  return pageQuery.execute();
}
