import type { Page } from '@relevo/domain/api/common';
import type { ShiftFilter, ShiftListQuery } from '@relevo/domain/api/ops-shifts';
import type { Shift } from '@relevo/domain/api/shift';
import { sql, type RawBuilder } from 'kysely';
import { readPageRows } from '../db/keyset';
import type { Db } from '../db/tables';
import { byInstant, readCursor, toPage } from '../http/paging';
import {
  buildInProgressCondition,
  buildNotEndedCondition,
  buildUnfilledCondition,
  buildUpcomingCondition,
} from './shift-conditions';
import { getShiftSortKey, selectShifts, toShift } from './shift-view';

/** Without a `date`, open and full shifts are listed only until they end. */
function buildStatusCondition({ status, date }: ShiftFilter, now: Date): RawBuilder<boolean> {
  switch (status) {
    case undefined:
      return date ? sql`true` : buildUpcomingCondition(now);
    case 'in_progress':
      return buildInProgressCondition(now);
    case 'unfilled':
      return buildUnfilledCondition(now);
    case 'open':
    case 'full':
      if (date) return sql`shifts.status = ${status}`;
      return sql`shifts.status = ${status} and ${buildNotEndedCondition('shifts', now)}`;
    case 'cancelled':
    case 'completed':
      return sql`shifts.status = ${status}`;
  }
}

/** Lists shifts by start time. Cancelled and completed shifts are listed latest first. */
export async function listShifts(db: Db, listQuery: ShiftListQuery, now: Date): Promise<Page<Shift>> {
  const { date, siteId, status, cursor, limit } = listQuery;
  const direction = status === 'cancelled' || status === 'completed' ? 'desc' : 'asc';
  const cursorKey = readCursor(byInstant, cursor);

  let query = selectShifts(db).where(buildStatusCondition(listQuery, now));
  if (date) query = query.where('shifts.localDate', '=', date);
  if (siteId) query = query.where('shifts.siteId', '=', siteId);
  const rows = await readPageRows(query, {
    sortColumns: ['shifts.startAt', 'shifts.id'],
    direction,
    cursorKey,
    limit,
  });
  return toPage(rows, limit, getShiftSortKey, toShift);
}
