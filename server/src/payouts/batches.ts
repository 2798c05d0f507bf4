import type { Page, PageQuery } from '@relevo/domain/api/common';
import type { PayoutAttempt, PayoutBatch } from '@relevo/domain/api/ops-payouts';
import { notFound } from '@relevo/domain/refusal';
import type { Locale } from '@relevo/domain/wording';
import { sql, type SelectQueryBuilder } from 'kysely';
import { readPageRows } from '../db/keyset';
import type { Db, Tables } from '../db/tables';
import { bySeq, readCursor, toPage } from '../http/paging';
import { toPayoutAttempt } from './attempts';

interface BatchRow extends Omit<PayoutBatch, 'createdAt'> {
  createdAt: Date;
}

function selectBatches(db: Db): SelectQueryBuilder<Tables, 'payoutBatches', BatchRow> {
  return db.selectFrom('payoutBatches').select([
    'id',
    'batchNumber',
    'payoutCount',
    'amountCents',
    'createdAt',
    sql<string | null>`(
      select coalesce(name, auth_id) from users where id = exported_by and anonymised_at is null
    )`.as('exporterName'),
    // Almost every attempt ends as paid, so only the others are read.
    sql<PayoutBatch['statusCounts']>`(
      select json_build_object(
        'queued', count(*) filter (where status = 'queued'),
        'sent', count(*) filter (where status = 'sent'),
        'paid', payout_count - count(*),
        'failed', count(*) filter (where status = 'failed')
      )
      from payout_attempts where batch_id = payout_batches.id and status <> 'paid'
    )`.as('statusCounts'),
  ]);
}

function toPayoutBatch({ createdAt, ...batch }: BatchRow): PayoutBatch {
  return { ...batch, createdAt: createdAt.toISOString() };
}

export async function readBatch(db: Db, batchId: string): Promise<PayoutBatch> {
  return toPayoutBatch(await selectBatches(db).where('id', '=', batchId).executeTakeFirstOrThrow(notFound));
}

export async function listBatches(db: Db, { cursor, limit }: PageQuery): Promise<Page<PayoutBatch>> {
  const cursorKey = readCursor(bySeq, cursor);
  const query = selectBatches(db);
  const rows = await readPageRows(query, {
    sortColumns: ['batchNumber'],
    direction: 'desc',
    cursorKey,
    limit,
  });
  return toPage(rows, limit, (row) => [row.batchNumber], toPayoutBatch);
}

export async function listBatchAttempts(
  db: Db,
  batchId: string,
  { cursor, limit }: PageQuery,
  locale: Locale,
): Promise<Page<PayoutAttempt>> {
  const cursorKey = readCursor(bySeq, cursor);
  const query = db.selectFrom('payoutAttempts').selectAll().where('batchId', '=', batchId);
  const rows = await readPageRows(query, { sortColumns: ['seq'], direction: 'asc', cursorKey, limit });
  // A batch is never empty, so an empty first page means that batchId is unknown.
  if (rows.length === 0 && !cursorKey) throw notFound();
  return toPage(
    rows,
    limit,
    (row) => [row.seq],
    (row) => toPayoutAttempt(row, locale),
  );
}
