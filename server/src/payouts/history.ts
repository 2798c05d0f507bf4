import type { PayoutStatus } from '@relevo/domain/statuses';
import type { Tx } from '../db/transaction';
import { recordHistory } from '../history/record';

/** Adds `status` to the history of each payout's worker. `actorId` is null for the provider and timed work. */
export function recordPayoutHistory(
  tx: Tx,
  payouts: { userId: string; amountCents: number }[],
  status: PayoutStatus,
  actorId: string | null,
): Promise<void> {
  const entries = payouts.map(({ userId, amountCents }) => ({
    action: 'payout_recorded' as const,
    details: { status, amountCents },
    actorId,
    workerId: userId,
  }));
  return recordHistory(tx, ...entries);
}
