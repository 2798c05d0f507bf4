import { randomBytes } from 'node:crypto';
import { withDatabase } from '@relevo/server/db/one-off';
import type { Pool } from 'pg';
import { dropDatabase, getLocalDatabaseUrl, siblingUrl } from '../../dev/database';

export const createUniqueName = () => `relevo_test_${randomBytes(6).toString('hex')}`;

/** Returns the URL of a new copy of the database `templateName`. The default template is empty. */
export async function createTestDatabase(templateName = 'template1') {
  const name = createUniqueName();
  await withDatabase(siblingUrl(getLocalDatabaseUrl(), 'postgres'), (pool) =>
    pool.query(`create database ${name} template ${templateName}`),
  );
  return siblingUrl(getLocalDatabaseUrl(), name);
}

/** Creates a database as `createTestDatabase` does, passes its URL to `callback`, and drops it afterwards. */
export async function withTestDatabase(
  callback: (databaseUrl: string) => Promise<void>,
  templateName?: string,
) {
  const databaseUrl = await createTestDatabase(templateName);
  try {
    await callback(databaseUrl);
  } finally {
    await dropDatabase(databaseUrl);
  }
}

/** Deletes every application row. Much faster than creating a database or running TRUNCATE for each test. */
export async function deleteAllRows(pool: Pool) {
  const { rows: tables } = await pool.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
  );
  // Foreign keys are checked at the end of a statement, so within one the table order is irrelevant.
  const deletes = tables.map(({ tablename }) => `delete_${tablename} as (delete from ${tablename})`);
  await pool.query(`with ${deletes.join(', ')} select`);
}
