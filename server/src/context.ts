import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { Db } from './db/tables';
import type { SweepName } from './jobs/names';
import type { Signals } from './live/signals';
import type { Providers } from './providers';

/** Everything that a route or a sweep may use. */
export interface Context extends Providers {
  db: Db;
  pool: Pool;
  log: FastifyBaseLogger;
  appSecret: string;
  /** Where people open the app, for links in mail. No trailing slash. */
  publicUrl: string | undefined;
  signals: Signals;
  /** Asks the job queue to run a sweep now, ahead of its schedule. */
  wake(sweep: SweepName): void;
}
