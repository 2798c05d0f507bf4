import { withDatabase } from '@relevo/server/db/one-off';
import { expect } from 'vitest';
import { test } from '../support/server-test';

const QUERY_COUNT = 5;

test('withDatabase completes the queries that still wait for a connection', async ({ databaseUrl }) => {
  const queries = await withDatabase(databaseUrl, async (pool) =>
    Array.from({ length: QUERY_COUNT }, () => pool.query('select')),
  );

  await expect(Promise.all(queries)).resolves.toHaveLength(QUERY_COUNT);
});
