import type { Pool, QueryResultRow } from 'pg';

/** A named statement, which each connection parses once. For the most frequent queries. */
export function prepared<Values extends unknown[], Row extends QueryResultRow>(
  name: string,
  text: string,
): (pool: Pool, ...values: Values) => Promise<Row[]> {
  return async (pool, ...values) => (await pool.query<Row>({ name, text, values })).rows;
}
