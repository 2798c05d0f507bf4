import type { Tx } from '../db/transaction';

export function signalReviewChange(tx: Tx, userId: string): void {
  tx.signals.worker(userId, 'reviews', 'bookings');
  tx.signals.ops('ops-reviews', 'ops-today', 'ops-timesheets');
}
