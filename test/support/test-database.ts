import { randomBytes } from 'node:crypto';
import { withDatabase } from '@relevo/server/db/one-off';
import { createDatabaseIfMissing, dropDatabase, localDatabaseUrl, siblingUrl } from '../../dev/database';

export const createUniqueName = () => `relevo_test_${randomBytes(6).toString('hex')}`;

/** Creates an empty database, passes its URL to `callback`, and drops it afterwards. */
export async function withTestDatabase(callback: (databaseUrl: string) => Promise<void>) {
  const databaseUrl = siblingUrl(localDatabaseUrl(), createUniqueName());
  await createDatabaseIfMissing(databaseUrl);
  try {
    await callback(databaseUrl);
  } finally {
    await dropDatabase(databaseUrl);
  }
}

/** Deletes every application row. Much faster than creating a database or running TRUNCATE for each test. */
export function deleteAllRows(databaseUrl: string) {
  return withDatabase(databaseUrl, async (pool) => {
    const { rows: tables } = await pool.query(
      `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
    );
    // Foreign keys are checked at the end of a statement, so within one the table order is irrelevant.
    const deletes = tables.map(({ tablename }) => `delete_${tablename} as (delete from ${tablename})`);
    await pool.query(`with ${deletes.join(', ')} select`);
  });
}
