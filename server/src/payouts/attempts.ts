import type { PayoutAttempt } from '@relevo/domain/api/ops-payouts';
import type { PayoutChannel } from '@relevo/domain/payouts';
import type { Locale } from '@relevo/domain/wording';
import { sql, type Selectable } from 'kysely';
import type { Tables } from '../db/tables';
import type { Tx } from '../db/transaction';
import { CURRENT_PAYEES } from './payees';

/**
 * Fixes the amount, payee and key of each payout in `payoutIds` that has no current attempt, and returns
 * the new attempts' ids. The caller holds the workers' locks.
 */
export async function insertAttempts(
  tx: Tx,
  payoutIds: string[],
  channel: PayoutChannel,
  batchId: string | null = null,
): Promise<string[]> {
  const { rows } = await sql<{ attemptId: string }>`
    with attempts as (
      insert into payout_attempts (payout_id, channel, batch_id, payee_name, payee_email, amount_cents, created_at)
      select payouts.id, ${channel}, ${batchId}, payees.name, payees.email, payouts.amount_cents, ${tx.now}
      from payouts join ${CURRENT_PAYEES} on payees.user_id = payouts.user_id
      where payouts.id = any(${payoutIds}) and payouts.attempt_id is null
      order by payouts.seq
      returning id, payout_id
    )
    update payouts set attempt_id = attempts.id from attempts where payouts.id = attempts.payout_id
    returning attempt_id`.execute(tx.db);
  tx.signals.ops('ops-payouts');
  return rows.map(({ attemptId }) => attemptId);
}

export function toPayoutAttempt(row: Selectable<Tables['payoutAttempts']>, locale: Locale): PayoutAttempt {
  return {
    id: row.id,
    payoutId: row.payoutId,
    channel: row.channel,
    batchId: row.batchId,
    payeeName: row.payeeName,
    payeeEmail: row.payeeEmail,
    amountCents: row.amountCents,
    status: row.status,
    providerRef: row.providerRef,
    failureReason: row.failureReason?.[locale] ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}
