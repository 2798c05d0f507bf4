import { withDatabase } from '@relevo/server/db/one-off';
import { StartupError } from '@relevo/server/startup-error';
import { createDatabaseIfMissing, getDatabaseName } from './database';

/** An empty schema whose presence marks a database as created for development. */
const MARKER_SCHEMA = 'relevo_dev';

const APPLICATION_TABLES_QUERY = `
  select from pg_class join pg_namespace on pg_namespace.oid = relnamespace
  where relkind in ('r', 'p', 'm') and nspname !~ '^(pg_|information_schema$)'
    and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')`;

/** Marks a missing or empty database as a development database. Rejects any other without changing it. */
export async function claimDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  if (databaseName === '') {
    throw new StartupError('DATABASE_URL names no database. Add /relevo_dev after the host and port.');
  }
  await createDatabaseIfMissing(databaseUrl);

  await withDatabase(databaseUrl, async (pool) => {
    const marker = await pool.query('select from pg_namespace where nspname = $1', [MARKER_SCHEMA]);
    if (marker.rows.length > 0) return;
    const tables = await pool.query(APPLICATION_TABLES_QUERY);
    if (tables.rows.length > 0) {
      throw new StartupError(
        `The database "${databaseName}" holds data that npm run dev did not create, so it was left unchanged.\n` +
          'Put an unused database name at the end of DATABASE_URL, and npm run dev will create it.',
      );
    }
    await pool.query(`create schema ${MARKER_SCHEMA}`);
  });
}
