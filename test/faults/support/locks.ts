import { withDatabase } from '@relevo/server/db/one-off';
import pg from 'pg';
import { vi } from 'vitest';
import { RECOVERY_POLL_OPTIONS } from './deployment-test';

/** Runs `lockStatement` in a transaction that stays open until `release()`. */
export async function holdLock(databaseUrl: string, lockStatement: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query('select pg_backend_pid() as pid');
  await client.query(`begin; ${lockStatement}`);

  async function countBlockedQueries(pool: pg.Pool) {
    const statement = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
    return (await pool.query(statement, [rows[0].pid])).rowCount!;
  }

  return {
    waitForBlockedQueries: (expectedCount: number) =>
      withDatabase(databaseUrl, (pool) =>
        vi.waitUntil(async () => (await countBlockedQueries(pool)) >= expectedCount, RECOVERY_POLL_OPTIONS),
      ),
    release: () => client.end(),
  };
}
