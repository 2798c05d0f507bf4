import type { RoleId } from '@relevo/domain/roles';
import type { CancelCause } from '@relevo/domain/statuses';
import type { Tx } from '../db/transaction';
import { deleteWaitlistEntry } from '../waitlist/membership';
import { lockShifts, lockWorkers } from './locks';
import { releaseBooking } from './release';

interface CancellationScope {
  userId: string;
  cause: CancelCause;
  /** Restricts the cancellation to shifts of this role. */
  roleId?: RoleId;
}

/**
 * Cancels a worker's future bookings without penalty and deletes their waitlist entries.
 * Returns the number of bookings cancelled. The caller must not hold a shift lock yet.
 */
export async function cancelFutureBookings(
  tx: Tx,
  { userId, cause, roleId }: CancellationScope,
): Promise<number> {
  await lockWorkers(tx, [userId]);

  let shiftQuery = tx.db.selectFrom('shifts').select('shifts.id as shiftId');
  if (roleId) shiftQuery = shiftQuery.where('shifts.roleId', '=', roleId);
  const bookings = await shiftQuery
    .innerJoin('bookings', 'bookings.shiftId', 'shifts.id')
    .select('bookings.id')
    .where('bookings.userId', '=', userId)
    .where('bookings.status', '=', 'booked')
    .where('bookings.startAt', '>', tx.now)
    .execute();
  const waitlistEntries = await shiftQuery
    .innerJoin('waitlistEntries', 'waitlistEntries.shiftId', 'shifts.id')
    .where('waitlistEntries.userId', '=', userId)
    .execute();

  const shiftIds = [...bookings, ...waitlistEntries].map(({ shiftId }) => shiftId);
  await lockShifts(tx, shiftIds);
  for (const { shiftId } of waitlistEntries) await deleteWaitlistEntry(tx, { userId, shiftId });
  for (const booking of bookings) await releaseBooking(tx, booking.id, cause);
  return bookings.length;
}
