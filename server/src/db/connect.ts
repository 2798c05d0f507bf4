import { setTimeout } from 'node:timers/promises';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db, Tables } from './tables';

export const QUERY_CONNECTIONS = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const CLOSE_POLL_INTERVAL_MS = 5;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
// A date is not an instant: left to pg, it would become midnight in the server's zone.
types.setTypeParser(pg.types.builtins.DATE, String);

export function openPool(
  url: string,
  size: number,
  onError: (error: Error) => void,
  extraConfig: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Compiling the feed query takes hundreds of times longer than running it.
    options: '-c jit=off',
    types,
    ...extraConfig,
  });
  // Without both listeners, a cut connection would end the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

/** `pool.end()` discards queries that are waiting for a connection, such as the last signals of a shutdown. */
export async function closePool(pool: pg.Pool): Promise<void> {
  while (pool.waitingCount > 0) await setTimeout(CLOSE_POLL_INTERVAL_MS);
  await pool.end();
}

export const dbOn = (pool: pg.Pool): Db =>
  new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
