import { Refusal } from '@relevo/domain/refusal';
import { labelOf } from '@relevo/domain/shift-label';
import { getWaitlistAction } from '@relevo/domain/waitlist';
import { bookShift } from '../bookings/book-shift';
import { lockShifts } from '../bookings/locks';
import type { Context } from '../context';
import { transact, type Tx } from '../db/transaction';
import { processAllBatches } from '../jobs/batches';
import { notifyMany } from '../notices/notify';
import { readShift } from '../shifts/shift-view';

const ENTRY_BATCH_SIZE = 500;

/** Books open spots in waitlist order. An ineligible worker is skipped and keeps their position. */
export async function bookFromWaitlist(ctx: Context, shiftId: string): Promise<void> {
  let lastSeq = 0;
  while (true) {
    const entry = await ctx.db
      .selectFrom('waitlistEntries')
      .innerJoin('shifts', 'shifts.id', 'waitlistEntries.shiftId')
      .select(['waitlistEntries.seq', 'waitlistEntries.userId', 'shifts.status', 'shifts.startAt'])
      .where('waitlistEntries.shiftId', '=', shiftId)
      .where('waitlistEntries.seq', '>', lastSeq)
      .orderBy('waitlistEntries.seq')
      .limit(1)
      .executeTakeFirst();
    if (!entry || getWaitlistAction(entry, ctx.clock.now()) !== 'book') return;
    try {
      await bookShift(ctx, { userId: entry.userId, shiftId, source: 'waitlist' });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // The next cancellation starts a new sweep, which begins again at the first entry.
      if (error.code === 'full') return;
    }
    lastSeq = entry.seq;
  }
}

async function alertEntryBatch(tx: Tx, shiftId: string): Promise<number> {
  await lockShifts(tx, [shiftId]);
  const shift = await readShift(tx.db, shiftId);
  if (getWaitlistAction(shift, tx.now) !== 'alert') return 0;

  const entryIds = tx.db
    .selectFrom('waitlistEntries')
    .select('id')
    .where('shiftId', '=', shiftId)
    .where('alertedAt', 'is', null)
    .orderBy('seq')
    .limit(ENTRY_BATCH_SIZE);
  const entries = await tx.db
    .updateTable('waitlistEntries')
    .set({ alertedAt: tx.now })
    .where('id', 'in', entryIds)
    .returning('userId')
    .execute();
  const values = { shift: labelOf(shift) };
  await notifyMany(
    tx,
    entries.map(({ userId }) => ({ userId, kind: 'waitlist_spot_open', values })),
  );
  for (const { userId } of entries) tx.signals.worker(userId, 'waitlist');
  return entries.length;
}

async function deleteEntryBatch(tx: Tx, shiftId: string): Promise<number> {
  await lockShifts(tx, [shiftId]);
  const entryIds = tx.db
    .selectFrom('waitlistEntries')
    .select('id')
    .where('shiftId', '=', shiftId)
    .limit(ENTRY_BATCH_SIZE);
  const entries = await tx.db
    .deleteFrom('waitlistEntries')
    .where('id', 'in', entryIds)
    .returning('userId')
    .execute();
  for (const { userId } of entries) tx.signals.worker(userId, 'waitlist');
  tx.signals.ops('ops-shifts');
  return entries.length;
}

export const alertWaitlist = (ctx: Context, shiftId: string): Promise<void> =>
  processAllBatches(ENTRY_BATCH_SIZE, () => transact(ctx, (tx) => alertEntryBatch(tx, shiftId)));

export const clearWaitlist = (ctx: Context, shiftId: string): Promise<void> =>
  processAllBatches(ENTRY_BATCH_SIZE, () => transact(ctx, (tx) => deleteEntryBatch(tx, shiftId)));
