import type { PayoutState } from '@relevo/domain/payouts';
import { notFound } from '@relevo/domain/refusal';
import { lockWorkers } from '../bookings/locks';
import type { Tx } from '../db/transaction';

// Every write to a payout, its attempts or its lines holds the worker's row lock, as booking writes do.

/** Locks the payout's worker, then reads the payout's state. */
export async function lockPayout(tx: Tx, payoutId: string): Promise<PayoutState> {
  const { userId } = await tx.db
    .selectFrom('payouts')
    .select('userId')
    .where('id', '=', payoutId)
    .executeTakeFirstOrThrow(notFound);
  await lockWorkers(tx, [userId]);
  return tx.db
    .selectFrom('payouts')
    .leftJoin('payoutAttempts', 'payoutAttempts.id', 'payouts.attemptId')
    .select(['payouts.userId', 'payouts.status', 'payouts.attemptId', 'channel', 'recordedBy'])
    .where('payouts.id', '=', payoutId)
    .executeTakeFirstOrThrow();
}

/**
 * Locks the workers of the oldest queued payouts that have no attempt, and returns the payouts' ids. A concurrent
 * transaction may have added an attempt before the lock was granted, which `insertAttempts` rechecks.
 */
export async function lockUnattemptedPayouts(tx: Tx, limit: number): Promise<string[]> {
  const payouts = await tx.db
    .selectFrom('payouts')
    .select(['id', 'userId'])
    .where('status', '=', 'queued')
    .where('attemptId', 'is', null)
    .orderBy('seq')
    .limit(limit)
    .execute();
  await lockWorkers(
    tx,
    payouts.map(({ userId }) => userId),
  );
  return payouts.map(({ id }) => id);
}
