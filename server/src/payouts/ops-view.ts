import type { Page } from '@relevo/domain/api/common';
import type { OpsPayout, OpsPayoutDetail, OpsPayoutQuery } from '@relevo/domain/api/ops-payouts';
import type { WorkerSummary } from '@relevo/domain/api/user';
import { notFound } from '@relevo/domain/refusal';
import type { Locale } from '@relevo/domain/wording';
import { sql, type SelectQueryBuilder } from 'kysely';
import { readPageRows } from '../db/keyset';
import type { Db, Tables } from '../db/tables';
import { bySeq, readCursor, toPage } from '../http/paging';
import { selectWorkerSummary } from '../workers/worker-summary';
import { toPayoutAttempt } from './attempts';
import { readPayoutDetail, selectPayouts, toPayout, type PayoutViewRow } from './payout-view';

type OpsPayoutRow = PayoutViewRow & { worker: WorkerSummary; batchNumber: number | null };

function selectOpsPayouts(db: Db): SelectQueryBuilder<Tables, 'payouts', OpsPayoutRow> {
  return selectPayouts(db).select([
    selectWorkerSummary('payouts.userId'),
    sql<number | null>`(
      select batch_number from payout_batches
      where id = (select batch_id from payout_attempts where id = payouts.attempt_id)
    )`.as('batchNumber'),
  ]);
}

function toOpsPayout(row: OpsPayoutRow, locale: Locale): OpsPayout {
  const { worker, attemptId, batchNumber } = row;
  return { ...toPayout(row, locale), worker, attemptId, batchNumber };
}

export async function listOpsPayouts(
  db: Db,
  { status, runId, cursor, limit }: OpsPayoutQuery,
  locale: Locale,
): Promise<Page<OpsPayout>> {
  const cursorKey = readCursor(bySeq, cursor);
  let query = selectOpsPayouts(db);
  if (status) query = query.where('status', '=', status);
  if (runId) query = query.where('runId', '=', runId);
  const rows = await readPageRows(query, { sortColumns: ['seq'], direction: 'desc', cursorKey, limit });
  return toPage(
    rows,
    limit,
    (row) => [row.seq],
    (row) => toOpsPayout(row, locale),
  );
}

export async function readOpsPayout(db: Db, payoutId: string, locale: Locale): Promise<OpsPayoutDetail> {
  const row = await selectOpsPayouts(db).where('id', '=', payoutId).executeTakeFirstOrThrow(notFound);
  const [detail, attempts] = await Promise.all([
    readPayoutDetail(db, row, locale),
    db
      .selectFrom('payoutAttempts')
      .selectAll()
      .where('payoutId', '=', payoutId)
      .orderBy('seq', 'desc')
      .execute(),
  ]);
  return {
    ...detail,
    ...toOpsPayout(row, locale),
    attempts: attempts.map((attempt) => toPayoutAttempt(attempt, locale)),
  };
}
