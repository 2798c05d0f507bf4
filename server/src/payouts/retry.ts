import type { Tx } from '../db/transaction';
import { recordHistory } from '../history/record';
import { signalPayoutChanges } from './signals';

/** Requeues the worker's failed payouts. The caller holds the worker's lock. */
export async function retryFailedPayouts(tx: Tx, userId: string): Promise<void> {
  const payouts = await tx.db
    .updateTable('payouts')
    .set({ status: 'queued', attemptId: null, providerRef: null, failureReason: null })
    .where('userId', '=', userId)
    .where('status', '=', 'failed')
    .returning(['userId', 'amountCents'])
    .execute();
  for (const { amountCents } of payouts) {
    await recordHistory(tx, {
      action: 'payout_recorded',
      details: { status: 'queued', amountCents },
      actorId: userId,
      workerId: userId,
    });
    tx.wake('send-payouts');
  }
  signalPayoutChanges(tx, payouts);
}
