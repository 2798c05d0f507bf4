import type { Page, PageQuery } from '@relevo/domain/api/common';
import type { LedgerEntry } from '@relevo/domain/api/reputation';
import { readPageRows } from '../db/keyset';
import type { Db } from '../db/tables';
import { bySeq, readCursor, toPage } from '../http/paging';

export async function listLedgerEntries(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<LedgerEntry>> {
  const cursorKey = readCursor(bySeq, cursor);
  const query = db
    .selectFrom('reliabilityLedger as ledger')
    .innerJoin('bookings', 'bookings.id', 'ledger.bookingId')
    .innerJoin('shifts', 'shifts.id', 'bookings.shiftId')
    .innerJoin('sites', 'sites.id', 'shifts.siteId')
    .selectAll('ledger')
    .select(['sites.name as siteName', 'sites.timeZone'])
    .where('ledger.userId', '=', userId);
  const rows = await readPageRows(query, {
    sortColumns: ['ledger.seq'],
    direction: 'desc',
    cursorKey,
    limit,
  });
  return toPage(
    rows,
    limit,
    (row) => [row.seq],
    (row) => ({
      id: row.id,
      bookingId: row.bookingId,
      reason: row.reason,
      change: row.change,
      reliabilityAfter: row.reliabilityAfter,
      siteName: row.siteName,
      timeZone: row.timeZone,
      createdAt: row.createdAt.toISOString(),
    }),
  );
}
