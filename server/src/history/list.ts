import type { Page } from '@relevo/domain/api/common';
import type { HistoryEntryResponse, HistoryQuery } from '@relevo/domain/api/history';
import { invalid } from '@relevo/domain/refusal';
import { sql } from 'kysely';
import { readPageRows } from '../db/keyset';
import type { Db } from '../db/tables';
import { bySeq, readCursor, toPage } from '../http/paging';

const SCOPE_REQUIRED = {
  en: 'Choose a shift, a booking or a worker.',
  es: 'Elige un turno, una reserva o una persona.',
};

export async function listHistory(db: Db, historyQuery: HistoryQuery): Promise<Page<HistoryEntryResponse>> {
  const { shiftId, bookingId, workerId, cursor, limit } = historyQuery;
  if (!shiftId && !bookingId && !workerId) throw invalid({ shiftId: SCOPE_REQUIRED });
  const cursorKey = readCursor(bySeq, cursor);
  let query = db
    .selectFrom('history')
    .leftJoin('users as actor', 'actor.id', 'history.actorId')
    .leftJoin('users as worker', 'worker.id', 'history.workerId')
    .selectAll('history')
    .select([
      sql<string | null>`
        case when actor.anonymised_at is null then coalesce(actor.name, actor.auth_id) end
      `.as('actorName'),
      'worker.name as workerName',
      sql<HistoryEntryResponse['shift']>`(
        select json_build_object('siteName', sites.name, 'timeZone', time_zone, 'date', local_date)
        from shifts join sites on sites.id = shifts.site_id where shifts.id = history.shift_id
      )`.as('shift'),
    ]);
  if (shiftId) query = query.where('shiftId', '=', shiftId);
  if (bookingId) query = query.where('bookingId', '=', bookingId);
  if (workerId) query = query.where('workerId', '=', workerId);
  const rows = await readPageRows(query, { sortColumns: ['seq'], direction: 'desc', cursorKey, limit });
  return toPage(
    rows,
    limit,
    (row) => [row.seq],
    (row) => ({
      id: row.id,
      action: row.action,
      details: row.details,
      actor: row.actorId === null ? null : { name: row.actorName },
      worker: row.workerId === null ? null : { name: row.workerName },
      shift: row.shift,
      note: row.note,
      createdAt: row.createdAt.toISOString(),
    }),
  );
}
