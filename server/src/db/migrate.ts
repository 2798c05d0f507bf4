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

/** In another encoding the migrations succeed, but `normalize()` then fails whenever a name is saved. */
async function assertUtf8Encoding(pool: Pool): Promise<void> {
  const { rows } = await pool.query<{ server_encoding: string }>('show server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding === 'UTF8') return;
  throw new StartupError(
    `The database at DATABASE_URL has the encoding ${encoding}. Create it with: createdb --encoding=UTF8 --template=template0 NAME`,
  );
}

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

/** Applies our migrations and the job queue's. An advisory lock serialises concurrent processes. */
export const migrate = (url: string): Promise<void> =>
  withDatabase(url, async (pool) => {
    await assertUtf8Encoding(pool);
    const lockClient = await pool.connect();
    try {
      await lockClient.query(`select pg_advisory_lock(hashtext('relevo migrations'))`);
      await applyMigrations(pool);
    } finally {
      lockClient.release(true);
    }
  });
