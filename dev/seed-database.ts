import { dbOn } from '@relevo/server/db/connect';
import { migrate } from '@relevo/server/db/migrate';
import { withDatabase } from '@relevo/server/db/one-off';
import type { Providers } from '@relevo/server/providers';
import type { ServerOptions } from '@relevo/server/server';
import { loadSampleData } from './sample-data';

const noop = (): void => undefined;

/** Runs before the server starts, so the API never answers with partial sample data and no socket needs a signal. */
export async function seedDatabase(
  { databaseUrl, appSecret, publicUrl, log }: ServerOptions,
  providers: Providers,
): Promise<void> {
  const signals = { worker: noop, ops: noop, shift: noop, signedOut: noop };
  await migrate(databaseUrl);
  await withDatabase(databaseUrl, (pool) =>
    loadSampleData({ ...providers, db: dbOn(pool), pool, log, appSecret, publicUrl, signals, wake: noop }),
  );
}
