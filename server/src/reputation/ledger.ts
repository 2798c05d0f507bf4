import { applyReliabilityChange, averageRating, type LedgerReason } from '@relevo/domain/reputation';
import type { Tx } from '../db/transaction';
import { notifyUser } from '../notices/notify';

interface LedgerEntry {
  userId: string;
  bookingId: string;
  reason: LedgerReason;
  change: number;
}

/**
 * The only way that reliability moves: writes the ledger row and recomputes the tier.
 * The caller holds the worker's lock, and has already counted any new rating or completed shift.
 */
export async function changeReliability(
  tx: Tx,
  { userId, bookingId, reason, change }: LedgerEntry,
): Promise<void> {
  const worker = await tx.db
    .selectFrom('users')
    .select(['reliability', 'tier', 'ratingSum', 'ratingCount', 'completedCount'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const standing = { ...worker, ratingAvg: averageRating(worker) };
  const { reliability, tier } = applyReliabilityChange(standing, change);

  await tx.db.updateTable('users').set({ reliability, tier }).where('id', '=', userId).execute();
  await tx.db
    .insertInto('reliabilityLedger')
    .values({
      userId,
      bookingId,
      reason,
      change: reliability - worker.reliability,
      reliabilityAfter: reliability,
      createdAt: tx.now,
    })
    .execute();
  tx.signals.worker(userId, 'me', 'reputation');
  tx.signals.ops('ops-workers');
  if (tier === worker.tier) return;
  await notifyUser(tx, userId, { kind: 'tier_changed', values: { from: worker.tier, to: tier } });
  tx.signals.worker(userId, 'shifts');
}
