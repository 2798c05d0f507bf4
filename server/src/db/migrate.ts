import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';
import { MIGRATIONS } from '../../migrations';
import { StartupError } from '../startup-error';
import { dbOn } from './connect';
import { withDatabase } from './one-off';

const migrations = Object.fromEntries(
  Object.entries(MIGRATIONS).map(([name, statements]): [string, Migration] => [
    name,
    { up: async (db) => void (await sql.raw(statements).execute(db)) },
  ]),
);

async function applyMigrations(pool: Pool): Promise<void> {
  const migrator = new Migrator({ db: dbOn(pool), provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new StartupError(
      'The database at DATABASE_URL is newer than this code. Run the newer release of Relevo.',
    );
  }
  if (error) throw error;
  // A failure is thrown; the queue's progress lines would only be noise.
  await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
}

/** Brings our tables and the job queue's up to date. Processes that start together take turns. */
export const migrate = (url: string): Promise<void> =>
  withDatabase(url, async (pool) => {
    const turn = await pool.connect();
    try {
      await turn.query(`select pg_advisory_lock(hashtext('relevo migrations'))`);
      await applyMigrations(pool);
    } finally {
      turn.release(true);
    }
  });
