import { MINUTE_MS } from '@relevo/domain/time';
import type { Context } from '@relevo/server/context';
import { transact } from '@relevo/server/db/transaction';
import { insertMissingAccounts } from './accounts';
import { resetCheckInLogin } from './check-in-login';
import { postOpenShifts } from './open-shifts';
import { deleteUnusedShifts } from './shifts';
import { createStateTables } from './state';
import { advanceTimeline } from './timeline';

async function refreshSampleData(ctx: Context): Promise<void> {
  await transact(ctx, postOpenShifts);
  await advanceTimeline(ctx);
  await transact(ctx, deleteUnusedShifts);
}

/** Brings the sample data up to `ctx.clock`. Rows that a developer created or changed are kept. */
export async function loadSampleData(ctx: Context): Promise<void> {
  await createStateTables(ctx.db);
  await insertMissingAccounts(ctx);
  await refreshSampleData(ctx);
  await resetCheckInLogin(ctx);
}

/** Refreshes the sample data every minute, one run at a time. Returns the function that stops it. */
export function scheduleSampleDataRefresh(ctx: Context): () => Promise<void> {
  let lastRun = Promise.resolve();
  const timer = setInterval(() => {
    lastRun = lastRun
      .then(() => refreshSampleData(ctx))
      .catch((error: unknown) => ctx.log.warn({ err: error }, 'sample data refresh failed'));
  }, MINUTE_MS);

  return () => {
    clearInterval(timer);
    return lastRun;
  };
}
