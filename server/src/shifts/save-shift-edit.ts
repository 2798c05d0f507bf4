import type { Shift } from '@relevo/domain/api/shift';
import { allowsFreeCancellation, listShiftChanges } from '@relevo/domain/shift-changes';
import { isBookingActive } from '@relevo/domain/shift-edit';
import { labelOf } from '@relevo/domain/shift-label';
import { sql } from 'kysely';
import type { Tx } from '../db/transaction';
import { notifyMany } from '../notices/notify';
import { feedColumns } from './feed-columns';
import { assertNoRosterOverlap, assertRosterVerified } from './roster-conflicts';

async function updateShiftRow(tx: Tx, before: Shift, after: Shift): Promise<void> {
  const row = await tx.db
    .updateTable('shifts')
    .set({
      siteId: after.siteId,
      roleId: after.roleId,
      startAt: new Date(after.startAt),
      endAt: new Date(after.endAt),
      breakMin: after.breakMin,
      rateCents: after.rateCents,
      headcount: after.headcount,
      status: after.status,
      minTier: after.minTier,
      dressCode: after.dressCode,
      instructions: after.instructions,
      revision: sql`revision + 1`,
      ...feedColumns(after.site, after),
    })
    .where('id', '=', after.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  tx.signals.shift('edited', row, { ...before.site, minTier: before.minTier });
}

async function updateBookings(tx: Tx, before: Shift, after: Shift): Promise<void> {
  const freeCancel = allowsFreeCancellation(before, after);
  // Cancelled bookings are updated too, because lists sort on their copy of the shift's times.
  const bookings = await tx.db
    .updateTable('bookings')
    .set({
      startAt: new Date(after.startAt),
      endAt: new Date(after.endAt),
      freeCancel: sql`free_cancel or (status = 'booked' and ${freeCancel})`,
    })
    .where('shiftId', '=', after.id)
    .returning(['id', 'userId', 'status'])
    .execute();
  for (const { userId } of bookings) tx.signals.worker(userId, 'bookings');

  const changes = listShiftChanges(before, after);
  if (changes.length === 0) return;
  await notifyMany(
    tx,
    bookings.filter(isBookingActive).map(({ id, userId }) => ({
      userId,
      kind: 'shift_changed',
      values: { bookingId: id, shift: labelOf(after), before: labelOf(before), changes, freeCancel },
    })),
  );
}

async function signalWaitlist(tx: Tx, shiftId: string): Promise<void> {
  const entries = await tx.db
    .selectFrom('waitlistEntries')
    .select('userId')
    .where('shiftId', '=', shiftId)
    .execute();
  for (const { userId } of entries) tx.signals.worker(userId, 'waitlist');
  if (entries.length > 0) tx.wake('offer-spots');
}

/** Writes `after` over `before` and notifies the booked workers. The caller has called `lockRosters`. */
export async function saveShiftEdit(tx: Tx, before: Shift, after: Shift): Promise<void> {
  const changes = listShiftChanges(before, after);
  if (changes.includes('time')) await assertNoRosterOverlap(tx.db, after);
  if (changes.includes('role')) await assertRosterVerified(tx.db, after);

  await updateShiftRow(tx, before, after);
  await updateBookings(tx, before, after);
  await signalWaitlist(tx, after.id);
}
