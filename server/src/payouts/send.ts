import { CURRENCY } from '@relevo/domain/pay';
import { SECOND_MS, shifted } from '@relevo/domain/time';
import { sql } from 'kysely';
import { lockWorkers } from '../bookings/locks';
import type { Context } from '../context';
import { transact, type Tx } from '../db/transaction';
import type { PayoutProvider, PayoutResult } from '../providers';
import { withinDeadline } from '../within-deadline';
import { insertAttempts } from './attempts';
import { lockUnattemptedPayouts } from './locks';
import { applyOutcome } from './outcomes';

const CONCURRENT_CALL_COUNT = 20;
/** A run ends before the next scheduled one, so a slow provider cannot occupy every job slot. */
const MAX_RUN_MS = 40 * SECOND_MS;
/** The minimum interval between two calls for one key. It exceeds both the call timeout and MAX_RUN_MS. */
const CALL_INTERVAL_MS = 50 * SECOND_MS;

interface ClaimedAttempt {
  id: string;
  userId: string;
  payeeEmail: string;
  amountCents: number;
}

async function claimAttempts(tx: Tx): Promise<ClaimedAttempt[]> {
  const payoutIds = await lockUnattemptedPayouts(tx, CONCURRENT_CALL_COUNT);
  if (payoutIds.length > 0) await insertAttempts(tx, payoutIds, 'provider');
  const { rows } = await sql<ClaimedAttempt>`
    update payout_attempts set last_called_at = ${tx.now}
    from payouts
    where payouts.id = payout_attempts.payout_id and payout_attempts.id = any(array(
      select id from payout_attempts
      where channel = 'provider' and status in ('queued', 'sent')
        and (last_called_at is null or last_called_at <= ${shifted(tx.now, -CALL_INTERVAL_MS)})
      order by last_called_at nulls first limit ${CONCURRENT_CALL_COUNT}
      for no key update skip locked
    ))
    returning payout_attempts.id, payouts.user_id, payee_email, payout_attempts.amount_cents`.execute(tx.db);
  return rows;
}

/** Returns null when the outcome is unknown. The attempt stays open, and a later run repeats its key. */
async function callProvider(
  ctx: Context,
  provider: PayoutProvider,
  { id, payeeEmail, amountCents }: ClaimedAttempt,
): Promise<PayoutResult | null> {
  try {
    return await withinDeadline(
      provider.pay({ key: id, email: payeeEmail, amountCents, currency: CURRENCY }),
    );
  } catch (error) {
    ctx.log.warn({ err: error, attemptId: id }, 'payout provider returned no outcome');
    return null;
  }
}

async function sendAttempt(ctx: Context, provider: PayoutProvider, attempt: ClaimedAttempt): Promise<void> {
  const result = await callProvider(ctx, provider, attempt);
  if (!result) return;
  await transact(ctx, async (tx) => {
    await lockWorkers(tx, [attempt.userId]);
    await applyOutcome(tx, [attempt.id], result, null);
  });
}

/** Each attempt is committed before the provider is called, so after a crash the same key is sent again. */
export async function sendPayouts(ctx: Context): Promise<void> {
  const provider = ctx.payouts;
  if (!provider) return;
  const deadline = shifted(ctx.clock.now(), MAX_RUN_MS);
  while (ctx.clock.now() < deadline) {
    const attempts = await transact(ctx, claimAttempts);
    if (attempts.length === 0) return;
    await Promise.all(attempts.map((attempt) => sendAttempt(ctx, provider, attempt)));
  }
}
