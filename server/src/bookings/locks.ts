import type { Booking } from '@relevo/domain/api/booking';
import { notFound } from '@relevo/domain/refusal';
import { sql } from 'kysely';
import type { Tx } from '../db/transaction';
import { readBooking } from './booking-view';

// Every transaction that touches bookings locks workers in id order, then shifts in id order.
// The worker's lock settles races on one person (two overlapping shifts, booking while deleting, two approvals);
// the shift's settles the race for a spot. One order everywhere means no deadlock.

async function lockRows({ db }: Tx, table: 'users' | 'shifts', ids: readonly string[]): Promise<void> {
  await sql`select from ${sql.table(table)} where id = any(${ids}) order by id for no key update`.execute(db);
}

export const lockWorkers = (tx: Tx, userIds: readonly string[]): Promise<void> =>
  lockRows(tx, 'users', userIds);

export const lockShifts = (tx: Tx, shiftIds: readonly string[]): Promise<void> =>
  lockRows(tx, 'shifts', shiftIds);

/** Locks a booking's worker and shift, then reads it. With `ownerId`, someone else's booking is not found. */
export async function lockBooking(tx: Tx, bookingId: string, ownerId?: string): Promise<Booking> {
  const found = await tx.db
    .selectFrom('bookings')
    .select(['userId', 'shiftId'])
    .where('id', '=', bookingId)
    .executeTakeFirst();
  if (!found || (ownerId && found.userId !== ownerId)) throw notFound();
  await lockWorkers(tx, [found.userId]);
  await lockShifts(tx, [found.shiftId]);
  return readBooking(tx.db, bookingId);
}
