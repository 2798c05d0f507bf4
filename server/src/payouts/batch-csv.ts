import { CURRENCY } from '@relevo/domain/pay';
import { createBatchRecordedError } from '@relevo/domain/payouts';
import { stringify } from 'csv-stringify/sync';
import type { Db } from '../db/tables';

/** Omits the rows that have an outcome, so a later download lists only what is still to be paid. */
export async function renderBatchCsv(db: Db, batch: { id: string; batchNumber: number }): Promise<string> {
  const attempts = await db
    .selectFrom('payoutAttempts')
    .select(['id', 'payoutId', 'payeeName', 'payeeEmail', 'amountCents'])
    .where('batchId', '=', batch.id)
    .where('status', '=', 'queued')
    .orderBy('seq')
    .execute();
  if (attempts.length === 0) throw createBatchRecordedError();

  const records = attempts.map((attempt) => ({
    batch: batch.batchNumber,
    payment_key: attempt.id,
    payout_id: attempt.payoutId,
    name: attempt.payeeName,
    email: attempt.payeeEmail,
    amount: (attempt.amountCents / 100).toFixed(2),
    currency: CURRENCY,
  }));
  // Excel needs the BOM to decode UTF-8. Quoting stops a semicolon in a name from starting a new cell.
  return stringify(records, {
    header: true,
    bom: true,
    escape_formulas: true,
    quoted_match: ';',
    record_delimiter: 'windows',
  });
}
