import { prepared } from '@relevo/server/db/prepared';
import type { Pool } from 'pg';

/** Copies every application table, so that a test can undo a request much faster than by seeding again. */
export async function createDatabaseSnapshot(pool: Pool) {
  const { rows: tables } = await pool.query<{ name: string; columns: string }>(`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' and table_name !~ '^(kysely|socket_io)_'
    group by table_name`);
  await pool.query('create schema snapshot');
  await pool.query(tables.map(({ name }) => `create table snapshot.${name} as table ${name}`).join(';'));

  const deletes = tables.map(({ name }) => `delete_${name} as (delete from ${name})`);
  const inserts = tables.map(
    ({ name, columns }) => `insert_${name} as (
      insert into ${name} (${columns}) overriding system value select ${columns} from snapshot.${name}
    )`,
  );
  const comparisons = tables.map(
    ({ name }) => `
      select '${name}' as name
      where exists (table ${name} except table snapshot.${name})
        or exists (table snapshot.${name} except table ${name})`,
  );

  // Foreign keys are checked at the end of a statement, so within one the table order is irrelevant.
  const deleteRows = prepared('snapshot-delete', `with ${deletes.join(', ')} select`);
  const insertRows = prepared('snapshot-insert', `with ${inserts.join(', ')} select`);
  const selectChangedTables = prepared<[], { name: string }>(
    'snapshot-compare',
    comparisons.join(' union all '),
  );

  return {
    async restoreTables() {
      await deleteRows(pool);
      await insertRows(pool);
    },
    async listChangedTables() {
      const rows = await selectChangedTables(pool);
      return rows.map(({ name }) => name);
    },
  };
}
