import type { PayLineKind } from '@relevo/domain/payouts';
import type { Tx } from '../db/transaction';

interface NewPayLine {
  userId: string;
  bookingId: string;
  kind: PayLineKind;
  minutes: number;
  amountCents: number;
}

/**
 * Adds a line to the worker's next payout. The caller holds the worker's lock.
 * For a correction, `minutes` and `amountCents` are the new value minus the old, and may be negative.
 */
export async function insertPayLine(tx: Tx, line: NewPayLine): Promise<void> {
  await tx.db
    .insertInto('payLines')
    .values({ ...line, createdAt: tx.now })
    .execute();
  tx.signals.worker(line.userId, 'earnings');
  tx.signals.ops('ops-payouts');
}
