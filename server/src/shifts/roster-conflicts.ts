import type { Shift } from '@relevo/domain/api/shift';
import { createRosterOverlapError, createUnverifiedRosterError } from '@relevo/domain/shift-edit';
import { sql, type Expression } from 'kysely';
import type { Db } from '../db/tables';

async function listBookedWorkerNames(
  db: Db,
  shiftId: string,
  condition: Expression<boolean>,
): Promise<string[]> {
  const rows = await db
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'bookings.userId')
    .select(['users.name', 'users.authId'])
    .where('bookings.shiftId', '=', shiftId)
    .where('bookings.status', 'in', ['booked', 'checked_in'])
    .where(condition)
    .orderBy('users.name')
    .execute();
  return rows.map((row) => row.name ?? row.authId);
}

export async function assertNoRosterOverlap(db: Db, editedShift: Shift): Promise<void> {
  const { id, startAt, endAt } = editedShift;
  const hasOverlap = sql<boolean>`exists (
    select from bookings other
    where other.user_id = users.id and other.shift_id <> ${id} and other.status not in ('cancelled', 'no_show')
      and tstzrange(other.start_at, other.end_at) && tstzrange(${startAt}, ${endAt})
  )`;
  const workerNames = await listBookedWorkerNames(db, id, hasOverlap);
  if (workerNames.length > 0) throw createRosterOverlapError(workerNames);
}

export async function assertRosterVerified(db: Db, editedShift: Shift): Promise<void> {
  const isUnverified = sql<boolean>`not exists (
    select from verifications
    where verifications.user_id = users.id and role_id = ${editedShift.roleId} and verifications.status = 'approved'
  )`;
  const workerNames = await listBookedWorkerNames(db, editedShift.id, isUnverified);
  if (workerNames.length > 0) throw createUnverifiedRosterError(workerNames);
}
