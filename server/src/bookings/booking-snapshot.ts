import type { Shift } from '@relevo/domain/api/shift';
import type { BookingFacts } from '@relevo/domain/eligibility';
import { notFound } from '@relevo/domain/refusal';
import type { Tier } from '@relevo/domain/reputation';
import type { ShiftLabel } from '@relevo/domain/shift-label';
import { CompiledQuery } from 'kysely';
import type { Pool } from 'pg';
import { createBatchLoader } from '../db/batch-loader';
import { prepared } from '../db/prepared';
import type { Tx } from '../db/transaction';
import { SHIFT_JSON_SQL, toShift, type ShiftViewRow } from '../shifts/shift-view';
import { lockShifts, lockWorkers } from './locks';

export interface WorkerShiftIds {
  userId: string;
  shiftId: string;
}

interface SnapshotShiftRow extends ShiftViewRow {
  localDate: string;
  weekMask: number;
  /** Compared by `create_bookings` to detect a concurrent edit of the shift. */
  terms: string;
}

/** Everything that the booking rules need, read in one statement and therefore mutually consistent. */
export interface BookingSnapshot extends BookingFacts {
  now: Date;
  shift: Shift;
  shiftRow: SnapshotShiftRow;
  /** The worker's active booking of this shift. */
  bookingId: string | null;
}

interface SnapshotRow extends SnapshotShiftRow, WorkerShiftIds {
  tier: Tier;
  deletionRequestedAt: Date | null;
  isVerified: boolean;
  overlap: (ShiftLabel & { bookingId: string }) | null;
}

/** Parameters: $1 user ids and $2 shift ids, paired by index. The subqueries keep the plan generic. */
export const BOOKING_SNAPSHOT_SQL = `
  select ${SHIFT_JSON_SQL} "shiftJson", shifts.local_date "localDate", shifts.week_mask "weekMask",
    shifts.id "shiftId", serialize_shift_terms(shifts) "terms",
    users.id "userId", users.tier, users.deletion_requested_at "deletionRequestedAt",
    exists (
      select from verifications where user_id = users.id and role_id = shifts.role_id and status = 'approved'
    ) "isVerified",
    (
      select json_build_object(
        'bookingId', booking.id, 'shiftId', booked_shift.id, 'roleId', booked_shift.role_id,
        'startAt', booked_shift.start_at, 'endAt', booked_shift.end_at,
        'siteName', booked_site.name, 'timeZone', booked_site.time_zone
      )
      from find_overlapping_booking(users.id, shifts.start_at, shifts.end_at) booking
      join shifts booked_shift on booked_shift.id = booking.shift_id
      join sites booked_site on booked_site.id = booked_shift.site_id
    ) "overlap"
  from unnest((select $1::uuid[]), (select $2::uuid[])) as pair(user_id, shift_id)
  join users on users.id = pair.user_id
  join shifts on shifts.id = pair.shift_id
  join sites on sites.id = shifts.site_id`;

const selectSnapshots = prepared<[string[], string[]], SnapshotRow>(
  'booking-snapshots',
  BOOKING_SNAPSHOT_SQL,
);

async function readSnapshotRows(pool: Pool, pairs: WorkerShiftIds[]): Promise<(SnapshotRow | undefined)[]> {
  const userIds = pairs.map((pair) => pair.userId);
  const shiftIds = pairs.map((pair) => pair.shiftId);
  const rows = await selectSnapshots(pool, userIds, shiftIds);
  const rowsByIds = new Map(rows.map((row) => [row.userId + row.shiftId, row]));
  return pairs.map((pair) => rowsByIds.get(pair.userId + pair.shiftId));
}

const loadSnapshotRow = createBatchLoader(readSnapshotRows);

function toSnapshot(row: SnapshotRow | undefined, now: Date): BookingSnapshot {
  if (!row) throw notFound();
  const { tier, deletionRequestedAt, overlap } = row;
  const shift = toShift(row);
  const bookingId = overlap?.shiftId === shift.id ? overlap.bookingId : null;
  return {
    now,
    worker: { tier, deletionRequestedAt, roleIds: row.isVerified ? [shift.roleId] : [] },
    shift,
    shiftRow: row,
    bookingId,
    clash: bookingId ? null : overlap,
  };
}

/** Reads the snapshot without taking a lock. Concurrent calls share one query. */
export async function readBookingSnapshot(
  pool: Pool,
  ids: WorkerShiftIds,
  now: Date,
): Promise<BookingSnapshot> {
  return toSnapshot(await loadSnapshotRow(pool, ids), now);
}

/** Locks the worker and the shift, then reads the snapshot. */
export async function lockBookingSnapshot(
  tx: Tx,
  { userId, shiftId }: WorkerShiftIds,
): Promise<BookingSnapshot> {
  await lockWorkers(tx, [userId]);
  await lockShifts(tx, [shiftId]);
  const query = CompiledQuery.raw(BOOKING_SNAPSHOT_SQL, [[userId], [shiftId]]);
  const { rows } = await tx.db.executeQuery<SnapshotRow>(query);
  return toSnapshot(rows[0], tx.now);
}
