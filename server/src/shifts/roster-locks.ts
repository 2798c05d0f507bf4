import { Refusal } from '@relevo/domain/refusal';
import { sql } from 'kysely';
import { lockShifts, lockWorkers } from '../bookings/locks';
import type { Context } from '../context';
import { transact, type Tx } from '../db/transaction';

const MAX_ATTEMPTS = 20;

/** Rolls a transaction back so that it can be retried with the current roster. */
class RosterChangedError extends Error {}

async function listBookedWorkerIds(tx: Tx, shiftIds: readonly string[]): Promise<string[]> {
  const rows = await tx.db
    .selectFrom('bookings')
    .select('userId')
    .distinct()
    .where(sql<boolean>`shift_id = any(${shiftIds})`)
    .where('status', 'in', ['booked', 'checked_in'])
    .execute();
  return rows.map((row) => row.userId);
}

/**
 * Locks the booked workers of `shiftIds`, then the shifts. Call it inside `transactWithRosterRetry`.
 *
 * The roster is only stable once the shifts are locked, but waiting for a worker after that point would invert
 * the lock order. Workers who booked in between are therefore locked with SKIP LOCKED, which never waits.
 */
export async function lockRosters(tx: Tx, shiftIds: readonly string[]): Promise<void> {
  await lockWorkers(tx, await listBookedWorkerIds(tx, shiftIds));
  await lockShifts(tx, shiftIds);

  const workerIds = await listBookedWorkerIds(tx, shiftIds);
  const lockedRows = await tx.db
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`id = any(${workerIds})`)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  if (lockedRows.length < workerIds.length) throw new RosterChangedError();
}

export async function transactWithRosterRetry<Result>(
  ctx: Context,
  callback: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    try {
      return await transact(ctx, callback);
    } catch (error) {
      if (!(error instanceof RosterChangedError)) throw error;
    }
  }
  throw new Refusal(409, 'roster_busy', {
    en: 'Many workers are booking right now, so nothing was changed. Try again in a moment.',
    es: 'Muchas personas están reservando ahora, así que no se cambió nada. Inténtalo en un momento.',
  });
}
