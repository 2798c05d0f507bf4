import { sql } from 'kysely';
import type { Tx } from './transaction';

/** Serialises transactions that use the same `lockName`, for inserts that have no row to lock yet. */
export async function acquireAdvisoryLock(tx: Tx, lockName: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(tx.db);
}
