import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context } from '../context';
import type { Sweep } from './sweep';

const SCHEDULES = { minute: '* * * * *', hour: '0 * * * *' } as const;
const RESTART_DELAY_MS = 1000;
const FAILURE_EVENTS = ['pool:listen:error', 'pool:fatalError', 'worker:getJob:error'];

function startRunner(ctx: Context, pool: Pool, sweeps: Sweep[]): Promise<Runner> {
  return run({
    pgPool: pool,
    // graphile-worker logs a warning when concurrency exceeds the pool size.
    concurrency: pool.options.max,
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection, which stops the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') ctx.log.warn(message);
    }),
    taskList: Object.fromEntries(
      sweeps.map((sweep) => [
        sweep.name,
        // The next scheduled run is the retry, so a failure leaves no job behind.
        () =>
          sweep.run(ctx).catch((err: unknown) => ctx.log.error({ err, sweep: sweep.name }, 'sweep failed')),
      ]),
    ),
    parsedCronItems: parseCronItems(
      sweeps.map(({ name, every }) => ({
        task: name,
        match: SCHEDULES[every],
        options: { jobKey: name, backfillPeriod: 0 },
      })),
    ),
  });
}

/**
 * Runs `sweeps` once, then on their schedules. Processes share one queue, so a scheduled run happens once.
 * A runner does not recover from every database error, so any such error replaces it.
 * Returns the function that stops the queue after the running sweeps have finished.
 */
export function startQueue(ctx: Context, pool: Pool, sweeps: Sweep[]): () => Promise<void> {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  async function runUntilInterrupted(): Promise<void> {
    const runner = await startRunner(ctx, pool, sweeps);
    for (const { name } of sweeps) ctx.wake(name);
    const failures = FAILURE_EVENTS.map((eventName) => once(runner.events, eventName));
    await Promise.race([stopRequest, runner.promise, ...failures]);
    await runner.stop();
    await runner.promise;
  }

  async function runUntilStopped(): Promise<void> {
    while (!stopController.signal.aborted) {
      await runUntilInterrupted().catch((err: unknown) => ctx.log.warn({ err }, 'job queue is not running'));
      await Promise.race([stopRequest, setTimeout(RESTART_DELAY_MS, undefined, { ref: false })]);
    }
  }

  const completion = runUntilStopped();
  return () => {
    stopController.abort();
    return completion;
  };
}
