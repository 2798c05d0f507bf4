import type { Tx } from '../db/transaction';

/** Invalidates every screen that shows a status of `payouts`. */
export function signalPayoutChanges(tx: Tx, payouts: { userId: string }[]): void {
  if (payouts.length === 0) return;
  for (const { userId } of payouts) tx.signals.worker(userId, 'earnings', 'bookings');
  tx.signals.ops('ops-payouts', 'ops-timesheets', 'ops-today');
}
