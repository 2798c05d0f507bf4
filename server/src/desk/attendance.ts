import type { Page } from '@relevo/domain/api/common';
import type { RosterEntry } from '@relevo/domain/api/ops-shifts';
import type { AttendanceQuery } from '@relevo/domain/api/ops-today';
import { MISSING_AFTER_MS } from '@relevo/domain/attendance';
import type { AttendanceFilter } from '@relevo/domain/ops-today';
import { shifted } from '@relevo/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { selectBookings } from '../bookings/booking-view';
import { readPageRows } from '../db/keyset';
import type { Db } from '../db/tables';
import { byInstant, readCursor, toPage } from '../http/paging';
import { toRosterEntry } from '../shifts/roster';
import { buildNotEndedCondition } from '../shifts/shift-conditions';
import { selectWorkerSummary } from '../workers/worker-summary';

/** The SQL form of `getAttendanceState`. After its shift ends, a missing booking is listed only under Timesheets. */
export function buildAttendanceCondition(state: AttendanceFilter, now: Date): RawBuilder<boolean> {
  const missingThreshold = shifted(now, -MISSING_AFTER_MS);
  switch (state) {
    case 'checked_in':
      return sql`bookings.status = 'checked_in'`;
    case 'late':
      return sql`bookings.status = 'booked' and bookings.start_at > ${missingThreshold} and bookings.start_at <= ${now}`;
    case 'missing':
      return sql`bookings.status = 'booked' and bookings.start_at <= ${missingThreshold}
        and ${buildNotEndedCondition('bookings', now)}`;
  }
}

export async function listAttendance(
  db: Db,
  { state, cursor, limit }: AttendanceQuery,
  now: Date,
): Promise<Page<RosterEntry>> {
  const cursorKey = readCursor(byInstant, cursor);
  const query = selectBookings(db)
    .select(selectWorkerSummary('bookings.userId'))
    .where(buildAttendanceCondition(state, now));
  const rows = await readPageRows(query, {
    sortColumns: ['bookings.startAt', 'bookings.id'],
    direction: 'asc',
    cursorKey,
    limit,
  });
  return toPage(rows, limit, (row) => [row.startAt, row.bookingId], toRosterEntry);
}
