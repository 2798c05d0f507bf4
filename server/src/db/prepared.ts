import type { Pool, PoolClient, QueryResultRow } from 'pg';

/** A named statement, which each connection parses once. For the few queries that every request runs. */
export function prepared<Values extends unknown[], Row extends QueryResultRow>(
  name: string,
  text: string,
): (on: Pool | PoolClient, ...values: Values) => Promise<Row[]> {
  return async (on, ...values) => (await on.query<Row>({ name, text, values })).rows;
}
