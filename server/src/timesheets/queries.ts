import type { Page } from '@relevo/domain/api/common';
import type { Timesheet, TimesheetQuery } from '@relevo/domain/api/timesheet';
import type { WorkerSummary } from '@relevo/domain/api/user';
import { notFound } from '@relevo/domain/refusal';
import { getTimesheetFlags, getWorkedMinutes } from '@relevo/domain/timesheet';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { selectBookings } from '../bookings/booking-view';
import type { Context } from '../context';
import type { Db, Tables } from '../db/tables';
import { byInstant, readCursor, toPage } from '../http/paging';
import { selectWorkerSummary } from '../workers/worker-summary';
import { selectPayLines, toBookingDetail, type BookingDetailRow } from './booking-detail';

type TimesheetRow = BookingDetailRow & { worker: WorkerSummary };

interface PageKey {
  id: string;
  sortAt: Date;
}

function selectTimesheets(db: Db): SelectQueryBuilder<Tables, 'bookings' | 'shifts' | 'sites', TimesheetRow> {
  return selectBookings(db).select([selectPayLines(), selectWorkerSummary('bookings.userId')]);
}

function toTimesheet(row: TimesheetRow, now: Date): Timesheet {
  const booking = toBookingDetail(row);
  return {
    ...booking,
    worker: row.worker,
    flags: getTimesheetFlags(booking, now),
    workedMinutes: getWorkedMinutes(booking),
  };
}

/** Oldest start first. Each status is one ordered range of the `bookings_unsettled` index. */
function selectWaitingKeys({ cursor, limit }: TimesheetQuery, now: Date): RawBuilder<PageKey> {
  const cursorKey = readCursor(byInstant, cursor);
  const afterCursor = cursorKey ? sql`(start_at, id) > (${sql.join(cursorKey)})` : sql`true`;
  const selectRange = (condition: RawBuilder<unknown>): RawBuilder<PageKey> => sql`(
    select id, start_at as sort_at from bookings
    where ${condition} and ${afterCursor}
    order by start_at, id limit ${limit + 1}
  )`;
  return sql`(
    ${selectRange(sql`status = 'submitted'`)}
    union all
    ${selectRange(sql`status = 'booked' and start_at <= ${now}`)}
    order by sort_at, id limit ${limit + 1}
  )`;
}

/** Latest decision first. */
function selectSettledKeys({ cursor, limit }: TimesheetQuery): RawBuilder<PageKey> {
  const cursorKey = readCursor(byInstant, cursor);
  const afterCursor = cursorKey ? sql`(settled_at, id) < (${sql.join(cursorKey)})` : sql`true`;
  return sql`(
    select id, settled_at as sort_at from bookings
    where settled_at is not null and ${afterCursor}
    order by settled_at desc, id desc limit ${limit + 1}
  )`;
}

export async function listTimesheets(
  { db, clock }: Context,
  query: TimesheetQuery,
): Promise<Page<Timesheet>> {
  const now = clock.now();
  const pageKeys = query.tab === 'waiting' ? selectWaitingKeys(query, now) : selectSettledKeys(query);
  const direction = query.tab === 'waiting' ? 'asc' : 'desc';
  const rows = await selectTimesheets(db)
    .innerJoin(pageKeys.as('page'), 'page.id', 'bookings.id')
    .select('page.sortAt')
    .orderBy('page.sortAt', direction)
    .orderBy('page.id', direction)
    .execute();
  return toPage(
    rows,
    query.limit,
    (row) => [row.sortAt, row.bookingId],
    (row) => toTimesheet(row, now),
  );
}

export async function readTimesheet({ db, clock }: Context, bookingId: string): Promise<Timesheet> {
  const row = await selectTimesheets(db)
    .where('bookings.id', '=', bookingId)
    .executeTakeFirstOrThrow(notFound);
  return toTimesheet(row, clock.now());
}
