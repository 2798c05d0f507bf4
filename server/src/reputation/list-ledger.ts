import type { Page, PageQuery } from '@relevo/domain/api/common';
import type { LedgerEntry } from '@relevo/domain/api/reputation';
import type { Db } from '../db/tables';
import { bySeq, readCursor, toPage } from '../http/paging';

export async function listLedgerEntries(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<LedgerEntry>> {
  const cursorKey = readCursor(bySeq, cursor);
  let query = db
    .selectFrom('reliabilityLedger as ledger')
    .innerJoin('bookings', 'bookings.id', 'ledger.bookingId')
    .innerJoin('shifts', 'shifts.id', 'bookings.shiftId')
    .innerJoin('sites', 'sites.id', 'shifts.siteId')
    .selectAll('ledger')
    .select(['sites.name as siteName', 'sites.timeZone'])
    .where('ledger.userId', '=', userId);
  if (cursorKey) query = query.where('ledger.seq', '<', cursorKey[0]);
  const rows = await query
    .orderBy('ledger.seq', 'desc')
    .limit(limit + 1)
    .execute();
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
