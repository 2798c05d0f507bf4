import type { CancelCause } from '@relevo/domain/statuses';
import { sql } from 'kysely';
import type { Tx } from '../db/transaction';

/** Cancels a `booked` booking and gives its spot back. The caller holds the worker's and the shift's locks. */
export async function releaseBooking(tx: Tx, bookingId: string, cancelCause: CancelCause): Promise<void> {
  const { shiftId, userId } = await tx.db
    .updateTable('bookings')
    .set({ status: 'cancelled', cancelledAt: tx.now, cancelCause })
    .where('id', '=', bookingId)
    .where('status', '=', 'booked')
    .returning(['shiftId', 'userId'])
    .executeTakeFirstOrThrow();
  const shift = await tx.db
    .updateTable('shifts')
    .set({
      bookedCount: sql`booked_count - 1`,
      status: sql`case status when 'full' then 'open' else status end`,
    })
    .where('id', '=', shiftId)
    .returningAll()
    .executeTakeFirstOrThrow();
  tx.signals.worker(userId, 'bookings', 'shifts');
  const wasFull = shift.bookedCount + 1 === shift.headcount;
  tx.signals.shift(wasFull ? 'reopened' : 'spots', shift);
  tx.wake('offer-spots');
}
