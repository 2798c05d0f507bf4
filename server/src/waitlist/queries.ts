import type { Page, PageQuery } from '@relevo/domain/api/common';
import type { WaitlistEntry } from '@relevo/domain/api/waitlist';
import { sql } from 'kysely';
import type { WorkerShiftIds } from '../bookings/booking-snapshot';
import type { Context } from '../context';
import { readPageRows } from '../db/keyset';
import type { Db } from '../db/tables';
import { byInstant, readCursor, toPage } from '../http/paging';
import { getShiftSortKey, SHIFT_JSON_COLUMN, toShift } from '../shifts/shift-view';

const positionColumn = sql<number>`(
  select count(*) from waitlist_entries earlier_entries
  where earlier_entries.shift_id = waitlist_entries.shift_id and earlier_entries.seq <= waitlist_entries.seq
)`.as('position');

export async function findWaitlistPosition(
  db: Db,
  { userId, shiftId }: WorkerShiftIds,
): Promise<number | null> {
  const entry = await db
    .selectFrom('waitlistEntries')
    .select(positionColumn)
    .where('userId', '=', userId)
    .where('shiftId', '=', shiftId)
    .executeTakeFirst();
  return entry?.position ?? null;
}

/** Lists a worker's entries by shift start. Omits started and cancelled shifts that the sweep has yet to clear. */
export async function listWaitlistEntries(
  { db, clock }: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<WaitlistEntry>> {
  const query = db
    .selectFrom('waitlistEntries')
    .innerJoin('shifts', 'shifts.id', 'waitlistEntries.shiftId')
    .innerJoin('sites', 'sites.id', 'shifts.siteId')
    .select(SHIFT_JSON_COLUMN)
    .select(['waitlistEntries.id as entryId', positionColumn])
    .where('waitlistEntries.userId', '=', userId)
    .where('shifts.startAt', '>', clock.now())
    .where('shifts.status', '!=', 'cancelled');

  const cursorKey = readCursor(byInstant, cursor);
  const rows = await readPageRows(query, {
    sortColumns: ['shifts.startAt', 'shifts.id'],
    direction: 'asc',
    cursorKey,
    limit,
  });
  return toPage(rows, limit, getShiftSortKey, (row) => ({
    id: row.entryId,
    position: row.position,
    shift: toShift(row),
  }));
}
