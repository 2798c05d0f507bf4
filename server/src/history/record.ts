import type { HistoryEvent } from '@relevo/domain/history-events';
import type { Tx } from '../db/transaction';

type HistoryEntry = HistoryEvent & {
  /** Null for timed work. */
  actorId: string | null;
  /** The entry shows on each of these that is given. */
  shiftId?: string;
  bookingId?: string;
  workerId?: string;
  note?: string | null;
};

export async function recordHistory(tx: Tx, ...entries: HistoryEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await tx.db
    .insertInto('history')
    .values(entries.map((entry) => ({ ...entry, createdAt: tx.now })))
    .execute();
  tx.signals.ops('ops-history');
}
