import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { SweepName } from './names';

/** Wake-ups wait this long, so that a burst of bookings queues one job. */
const MERGE_MS = 100;

interface Waker {
  wake: (sweep: SweepName) => void;
  flush: () => Promise<void>;
}

/** Queues sweeps ahead of their schedule. A lost wake-up only delays the work until the next scheduled run. */
export function createWaker(pool: Pool, log: FastifyBaseLogger): Waker {
  const waiting = new Set<SweepName>();
  let timer: NodeJS.Timeout | undefined;

  async function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const names = [...waiting].sort();
    waiting.clear();
    if (names.length === 0) return;
    await pool
      .query('select graphile_worker.add_job(name, job_key => name) from unnest($1::text[]) name', [names])
      .catch((err: unknown) => log.warn({ err }, 'could not wake a sweep'));
  }

  return {
    flush,
    wake(sweep) {
      waiting.add(sweep);
      timer ??= setTimeout(() => void flush(), MERGE_MS);
    },
  };
}
