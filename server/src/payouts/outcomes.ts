import type { OutcomeStatus } from '@relevo/domain/payouts';
import type { Wording } from '@relevo/domain/wording';
import { sql } from 'kysely';
import type { Tx } from '../db/transaction';
import { notifyMany } from '../notices/notify';
import { recordPayoutHistory } from './history';
import { CURRENT_PAYEES } from './payees';
import { requeuePayouts } from './retry';
import { signalPayoutChanges } from './signals';

export interface Outcome {
  status: OutcomeStatus;
  providerRef?: string;
  failureReason?: Wording;
}

interface UpdatedPayout {
  id: string;
  userId: string;
  amountCents: number;
  /** The worker changed their payout e-mail after the attempt fixed its address. */
  hasNewEmail: boolean;
}

function notifyPayees(
  tx: Tx,
  payouts: UpdatedPayout[],
  kind: 'payout_paid' | 'payout_failed',
): Promise<void> {
  return notifyMany(
    tx,
    payouts.map(({ id, userId, amountCents }) => ({ userId, kind, values: { payoutId: id, amountCents } })),
  );
}

async function updateOpenAttempts(
  tx: Tx,
  attemptIds: string[],
  { status, providerRef, failureReason }: Outcome,
  actorId: string | null,
): Promise<UpdatedPayout[]> {
  const { rows } = await sql<UpdatedPayout>`
    with attempts as (
      update payout_attempts
      set status = ${status}, provider_ref = coalesce(${providerRef ?? null}, provider_ref),
        failure_reason = ${failureReason ?? null}, recorded_by = ${actorId}
      where id = any(${attemptIds}) and status in ('queued', 'sent') and status <> ${status}
      returning payout_id, payee_email, status, provider_ref, failure_reason
    )
    update payouts
    set status = attempts.status, provider_ref = attempts.provider_ref,
      failure_reason = attempts.failure_reason, paid_at = ${status === 'paid' ? tx.now : null}
    from attempts, ${CURRENT_PAYEES}
    where payouts.id = attempts.payout_id and payees.user_id = payouts.user_id
    returning payouts.id, payouts.user_id, payouts.amount_cents,
      payees.email <> attempts.payee_email has_new_email`.execute(tx.db);
  return rows;
}

/**
 * Applies `outcome` to those of `attemptIds` that are still open, and to their payouts. The caller holds the
 * workers' locks. `actorId` is null when the provider reported the outcome.
 */
export async function applyOutcome(
  tx: Tx,
  attemptIds: string[],
  outcome: Outcome,
  actorId: string | null,
): Promise<void> {
  const payouts = await updateOpenAttempts(tx, attemptIds, outcome, actorId);
  await recordPayoutHistory(tx, payouts, outcome.status, actorId);
  signalPayoutChanges(tx, payouts);
  if (outcome.status === 'paid') await notifyPayees(tx, payouts, 'payout_paid');
  if (outcome.status === 'failed') {
    // An e-mail saved while the attempt was open found no failed payout to retry, so that retry happens now.
    const retryIds = payouts.filter(({ hasNewEmail }) => hasNewEmail).map(({ id }) => id);
    const stillFailed = payouts.filter(({ hasNewEmail }) => !hasNewEmail);
    await requeuePayouts(tx, retryIds, null);
    await notifyPayees(tx, stillFailed, 'payout_failed');
  }
}
