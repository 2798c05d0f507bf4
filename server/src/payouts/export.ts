import { createNothingToExportError, MAX_BATCH_SIZE } from '@relevo/domain/payouts';
import type { Context } from '../context';
import { transact } from '../db/transaction';
import { insertAttempts } from './attempts';
import { lockUnattemptedPayouts } from './locks';

/** Moves the queued payouts that have no attempt into a new batch, and returns its id. */
export function exportBatch(ctx: Context, actorId: string): Promise<string> {
  return transact(ctx, async (tx) => {
    const payoutIds = await lockUnattemptedPayouts(tx, MAX_BATCH_SIZE);
    if (payoutIds.length === 0) throw createNothingToExportError();
    const batch = await tx.db
      .insertInto('payoutBatches')
      .values({ exportedBy: actorId, createdAt: tx.now })
      .returning('id')
      .executeTakeFirstOrThrow();
    const attemptIds = await insertAttempts(tx, payoutIds, 'manual', batch.id);
    // A concurrent export took every payout. Throwing rolls back the empty batch.
    if (attemptIds.length === 0) throw createNothingToExportError();
    return batch.id;
  });
}
