import type { Booking } from '@relevo/domain/api/booking';
import { getCancellationBlock, isLateCancellation } from '@relevo/domain/cancellation';
import { RELIABILITY_CHANGE } from '@relevo/domain/reputation';
import type { Context } from '../context';
import { transact } from '../db/transaction';
import { changeReliability } from '../reputation/ledger';
import { readBooking } from './booking-view';
import { lockBooking } from './locks';
import { releaseBooking } from './release';

export function cancelBooking(ctx: Context, userId: string, bookingId: string): Promise<Booking> {
  return transact(ctx, async (tx) => {
    const booking = await lockBooking(tx, bookingId, userId);
    if (booking.status === 'cancelled') return booking;
    const block = getCancellationBlock(booking, tx.now);
    if (block) throw block;

    await releaseBooking(tx, bookingId, 'worker');
    if (isLateCancellation(booking, tx.now)) {
      const change = RELIABILITY_CHANGE.late_cancel;
      await changeReliability(tx, { userId, bookingId, reason: 'late_cancel', change });
    }
    return readBooking(tx.db, bookingId);
  });
}
