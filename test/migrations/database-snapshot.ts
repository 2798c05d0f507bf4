import { withDatabase } from '@relevo/server/db/one-off';

/** Returns the rows of every application table, by table name. */
export function readTables(databaseUrl: string) {
  return withDatabase(databaseUrl, async (pool) => {
    const { rows: tables } = await pool.query(
      `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
    );
    const rowsByTable = new Map<string, Record<string, unknown>[]>();
    for (const { tablename } of tables) {
      // JSON keeps the microseconds that a Date would drop.
      const { rows } = await pool.query(`select to_jsonb(source) as record from ${tablename} source`);
      rowsByTable.set(
        tablename,
        rows.map(({ record }) => record),
      );
    }
    return rowsByTable;
  });
}

/** Returns one line for each column, constraint, index, trigger and function. */
export async function readSchema(databaseUrl: string): Promise<string[]> {
  const { rows } = await withDatabase(databaseUrl, (pool) =>
    pool.query(`
      select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as definition
      from information_schema.columns where table_schema = 'public'
      union all
      -- A dump and restore changes the nesting of parentheses.
      select conname || ' ' || translate(pg_get_constraintdef(oid), '()', '')
      from pg_constraint where connamespace = 'public'::regnamespace
      union all
      select indexdef from pg_indexes where schemaname = 'public'
      union all
      select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
      union all
      select proname || ' ' || prosrc from pg_proc where pronamespace = 'public'::regnamespace`),
  );
  return rows.map(({ definition }) => definition).sort();
}
