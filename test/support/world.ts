import { withDatabase } from '@relevo/server/db/one-off';
import { SWEEPS } from '@relevo/server/features';
import { createLogger } from '@relevo/server/http/logging';
import type { SweepName } from '@relevo/server/jobs/names';
import type { Providers } from '@relevo/server/providers';
import { startServer, type ServerOptions } from '@relevo/server/server';
import { createApiClient } from './api-client';
import { TEST_START, TestClock } from './clock';
import { Outbox } from './outbox';
import { seeder } from './seed';
import { deleteAllRows } from './test-database';

export const TEST_SECRET = 'a-secret-that-only-the-tests-ever-use';

export interface WorldOptions extends Partial<
  Pick<ServerOptions, 'webRoot' | 'publicUrl' | 'trustProxy' | 'extraRoutes'>
> {
  /** Replaces the recording senders. `sms: undefined` means none. */
  providers?: Partial<Providers>;
  /** Keeps the machine's time, as a server in another process does. */
  realTime?: boolean;
}

/** Starts the real server in this process. Sweeps run only through `sweep(name)` until `runSweepsOnWake()`. */
export async function startWorld(
  databaseUrl: string,
  { providers, realTime, ...options }: WorldOptions = {},
) {
  const clock = new TestClock();
  const outbox = new Outbox();
  const logLines: string[] = [];
  const log = createLogger('info', { write: (line) => void logLines.push(line) });
  const server = await startServer(
    { databaseUrl, appSecret: TEST_SECRET, host: '127.0.0.1', port: 0, log, ...options },
    { clock, mailer: outbox.mail, sms: outbox.sms, push: outbox.push, ...providers },
  );
  if (!realTime) clock.jumpTo(TEST_START);
  const url = `http://127.0.0.1:${server.port}`;
  const { ctx } = server;
  const initialContext = { payouts: undefined, ...ctx };
  let wokenSweeps: Promise<unknown> = Promise.resolve();

  const runSweep = (name: SweepName) => SWEEPS.find((sweep) => sweep.name === name)!.run(ctx);

  /** Unlike the job queue, this has no schedule: one on the machine's clock would race with a test's steps. */
  function runSweepsOnWake() {
    ctx.wake = (name) => {
      wokenSweeps = wokenSweeps
        .then(() => runSweep(name))
        .catch((err) => log.error({ err, sweep: name }, 'sweep failed'));
    };
  }

  async function stopSweeps() {
    ctx.wake = initialContext.wake;
    await wokenSweeps;
  }

  const world = {
    url,
    databaseUrl,
    ctx,
    db: ctx.db,
    clock,
    outbox,
    logLines,
    stranger: createApiClient(url),
    ...seeder(ctx.db, clock, url),
    sweep: runSweep,
    runSweepsOnWake,
    startTimedWork: server.startTimedWork,
    /** Restores the providers, the clock and the empty tables, and keeps the server running. */
    async reset() {
      await stopSweeps();
      await deleteAllRows(ctx.pool);
      Object.assign(ctx, initialContext);
      Object.assign(world, seeder(ctx.db, clock, url));
      clock.jumpTo(realTime ? Date.now() : TEST_START);
      outbox.clear();
      logLines.length = 0;
    },
    async close() {
      await stopSweeps();
      await server.close();
      await withDatabase(databaseUrl, deleteAllRows);
    },
  };
  return world;
}

export type World = Awaited<ReturnType<typeof startWorld>>;
