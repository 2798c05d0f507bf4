import { createAlreadyRecordedError, createPayeeNotEditableError } from '@relevo/domain/payouts';
import type { Tx } from '../db/transaction';
import { recordPayoutHistory } from './history';
import { lockPayout } from './locks';
import { signalPayoutChanges } from './signals';

/** Returns failed payouts to the queue without an attempt. The caller holds the workers' locks. */
export async function requeuePayouts(tx: Tx, payoutIds: string[], actorId: string | null): Promise<void> {
  if (payoutIds.length === 0) return;
  const payouts = await tx.db
    .updateTable('payouts')
    .set({ status: 'queued', attemptId: null, providerRef: null, failureReason: null })
    .where('id', 'in', payoutIds)
    .where('status', '=', 'failed')
    .returning(['userId', 'amountCents'])
    .execute();
  await recordPayoutHistory(tx, payouts, 'queued', actorId);
  signalPayoutChanges(tx, payouts);
  tx.wake('send-payouts');
}

/** Requeues the worker's failed payouts. The caller holds the worker's lock. */
export async function retryFailedPayouts(tx: Tx, userId: string): Promise<void> {
  const payouts = await tx.db
    .selectFrom('payouts')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'failed')
    .execute();
  await requeuePayouts(
    tx,
    payouts.map(({ id }) => id),
    userId,
  );
}

/** Requeues one failed payout for operations. `payoutEmail` replaces an anonymised worker's retained address. */
export async function retryPayout(
  tx: Tx,
  payoutId: string,
  actorId: string,
  payoutEmail?: string,
): Promise<void> {
  const { status, userId } = await lockPayout(tx, payoutId);
  if (status === 'queued') return;
  if (status !== 'failed') throw createAlreadyRecordedError(status);
  if (payoutEmail) {
    await tx.db
      .updateTable('payoutPayees')
      .set({ email: payoutEmail })
      .where('userId', '=', userId)
      .returning('userId')
      .executeTakeFirstOrThrow(() => createPayeeNotEditableError());
  }
  await requeuePayouts(tx, [payoutId], actorId);
}
