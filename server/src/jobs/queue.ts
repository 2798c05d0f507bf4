import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context } from '../context';
import type { Sweep } from './sweep';

const SCHEDULES = { minute: '* * * * *', hour: '0 * * * *' } as const;

/** Runs the sweeps on their schedules. Processes share one queue, so a scheduled run happens once. */
export function startQueue(ctx: Context, pool: Pool, sweeps: Sweep[]): Promise<Runner> {
  return run({
    pgPool: pool,
    // graphile-worker logs a warning when concurrency exceeds the pool size.
    concurrency: pool.options.max,
    noHandleSignals: true,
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
