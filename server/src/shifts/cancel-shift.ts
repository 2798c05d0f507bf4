import type { Shift } from '@relevo/domain/api/shift';
import { Refusal } from '@relevo/domain/refusal';
import { labelOf } from '@relevo/domain/shift-label';
import type { Context } from '../context';
import type { Tx } from '../db/transaction';
import { recordHistory } from '../history/record';
import { notifyMany } from '../notices/notify';
import { findShiftCancellation } from './read-ops-shift';
import { lockRosters, transactWithRosterRetry } from './roster-locks';
import { readShift } from './shift-view';

const createAlreadyCancelledError = (): Refusal =>
  new Refusal(409, 'cancelled', {
    en: 'A colleague already cancelled this shift, and the workers were told.',
    es: 'Alguien del equipo ya canceló este turno y se avisó al personal.',
  });

const createShiftCompletedError = (): Refusal =>
  new Refusal(409, 'completed', {
    en: "This shift is completed, so it can't be cancelled.",
    es: 'Este turno ya se completó, así que no se puede cancelar.',
  });

/** Cancels the bookings that have no check-in, without a penalty. Returns how many were cancelled. */
async function cancelBookings(tx: Tx, shift: Shift, reason: string): Promise<number> {
  const bookings = await tx.db
    .updateTable('bookings')
    .set({ status: 'cancelled', cancelledAt: tx.now, cancelCause: 'shift_cancelled' })
    .where('shiftId', '=', shift.id)
    .where('status', '=', 'booked')
    .returning(['id', 'userId'])
    .execute();
  await notifyMany(
    tx,
    bookings.map(({ id, userId }) => ({
      userId,
      kind: 'shift_cancelled',
      values: { bookingId: id, shift: labelOf(shift), reason },
    })),
  );
  for (const { userId } of bookings) tx.signals.worker(userId, 'bookings', 'shifts');
  return bookings.length;
}

/** Cancels a shift. Workers who have checked in keep their bookings, so their hours are still paid. */
export function cancelShift(ctx: Context, actorId: string, shiftId: string, reason: string): Promise<Shift> {
  return transactWithRosterRetry(ctx, async (tx) => {
    await lockRosters(tx, [shiftId]);
    const shift = await readShift(tx.db, shiftId);
    if (shift.status === 'completed') throw createShiftCompletedError();
    if (shift.status === 'cancelled') {
      const cancellation = await findShiftCancellation(tx.db, shiftId);
      if (cancellation?.actorId !== actorId) throw createAlreadyCancelledError();
      return shift;
    }

    const cancelledCount = await cancelBookings(tx, shift, reason);
    const row = await tx.db
      .updateTable('shifts')
      .set({ status: 'cancelled', bookedCount: shift.bookedCount - cancelledCount })
      .where('id', '=', shiftId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordHistory(tx, { action: 'shift_cancelled', details: {}, actorId, shiftId, note: reason });
    tx.signals.shift('edited', row);
    tx.signals.ops('ops-timesheets', 'ops-workers');
    // The sweep also clears the waitlists of cancelled shifts.
    tx.wake('offer-spots');
    return readShift(tx.db, shiftId);
  });
}
