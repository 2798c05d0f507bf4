import type { JoinWaitlistResponse, LeaveWaitlistResponse } from '@relevo/domain/api/waitlist';
import { getWaitlistBlock } from '@relevo/domain/waitlist';
import { lockBookingSnapshot, type WorkerShiftIds } from '../bookings/booking-snapshot';
import type { Context } from '../context';
import { transact, type Tx } from '../db/transaction';
import { findWaitlistPosition } from './queries';

export function joinWaitlist(ctx: Context, ids: WorkerShiftIds): Promise<JoinWaitlistResponse> {
  return transact(ctx, async (tx) => {
    const snapshot = await lockBookingSnapshot(tx, ids);
    const block = getWaitlistBlock(snapshot, snapshot.bookingId !== null);
    if (block) throw block;

    await tx.db
      .insertInto('waitlistEntries')
      .values({ ...ids, joinedAt: tx.now })
      .onConflict((conflict) => conflict.columns(['userId', 'shiftId']).doNothing())
      .execute();
    tx.signals.worker(ids.userId, 'waitlist');
    tx.signals.ops('ops-shifts');
    const position = await findWaitlistPosition(tx.db, ids);
    if (position === null) throw new Error(`No waitlist entry for shift ${ids.shiftId} after insert`);
    return { position };
  });
}

/** Deletes the entry, if any, and signals every worker whose position changes. Requires the worker and shift locks. */
export async function deleteWaitlistEntry(tx: Tx, { userId, shiftId }: WorkerShiftIds): Promise<void> {
  const deletedEntry = await tx.db
    .deleteFrom('waitlistEntries')
    .where('userId', '=', userId)
    .where('shiftId', '=', shiftId)
    .returning('seq')
    .executeTakeFirst();
  if (!deletedEntry) return;

  const laterEntries = await tx.db
    .selectFrom('waitlistEntries')
    .select('userId')
    .where('shiftId', '=', shiftId)
    .where('seq', '>', deletedEntry.seq)
    .execute();
  tx.signals.worker(userId, 'waitlist');
  for (const entry of laterEntries) tx.signals.worker(entry.userId, 'waitlist');
  tx.signals.ops('ops-shifts');
}

export function leaveWaitlist(ctx: Context, ids: WorkerShiftIds): Promise<LeaveWaitlistResponse> {
  return transact(ctx, async (tx) => {
    const { bookingId } = await lockBookingSnapshot(tx, ids);
    await deleteWaitlistEntry(tx, ids);
    return { position: null, bookingId };
  });
}
