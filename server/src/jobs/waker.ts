import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { SweepName } from './names';

/** Wake-ups wait this long, so that a burst of bookings queues one job. */
const MERGE_MS = 100;
/** Every run of `deliver-notices` sends a batch, so this sets the share of a busy process's time that mail takes. */
const NOTICE_MERGE_MS = 300;

interface Waker {
  wake: (sweep: SweepName) => void;
  flush: () => Promise<void>;
}

/** Queues sweeps ahead of their schedule. A lost wake-up only delays the work until the next scheduled run. */
export function createWaker(pool: Pool, log: FastifyBaseLogger): Waker {
  const timersBySweep = new Map<SweepName, NodeJS.Timeout>();

  async function addJob(sweep: SweepName): Promise<void> {
    clearTimeout(timersBySweep.get(sweep));
    timersBySweep.delete(sweep);
    await pool
      .query('select graphile_worker.add_job($1, job_key => $1)', [sweep])
      .catch((err: unknown) => log.warn({ err }, 'could not wake a sweep'));
  }

  return {
    async flush() {
      await Promise.all([...timersBySweep.keys()].map(addJob));
    },
    wake(sweep) {
      if (timersBySweep.has(sweep)) return;
      const delayMs = sweep === 'deliver-notices' ? NOTICE_MERGE_MS : MERGE_MS;
      const timer = setTimeout(() => void addJob(sweep), delayMs);
      timersBySweep.set(sweep, timer);
    },
  };
}
