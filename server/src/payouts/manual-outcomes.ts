import type { OutcomeInput, PayoutOutcomeInput } from '@relevo/domain/api/ops-payouts';
import {
  createBatchRecordedError,
  findOutcomeError,
  isOpenStatus,
  isRepeatedOutcome,
  toManualFailureReason,
} from '@relevo/domain/payouts';
import { notFound } from '@relevo/domain/refusal';
import { lockWorkers } from '../bookings/locks';
import type { Context } from '../context';
import { transact } from '../db/transaction';
import { insertAttempts } from './attempts';
import { lockPayout } from './locks';
import { applyOutcome, type Outcome } from './outcomes';

function toOutcome({ status, providerRef, failureReason }: OutcomeInput): Outcome {
  return {
    status,
    providerRef: providerRef || undefined,
    failureReason: status === 'failed' ? toManualFailureReason(failureReason) : undefined,
  };
}

export function recordPayoutOutcome(
  ctx: Context,
  payoutId: string,
  actorId: string,
  input: PayoutOutcomeInput,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const payout = await lockPayout(tx, payoutId);
    const request = { ...input, actorId };
    if (isRepeatedOutcome(payout, request)) return;
    const error = findOutcomeError(payout, request, ctx.payouts !== undefined);
    if (error) throw error;

    const attemptIds = payout.attemptId ? [payout.attemptId] : await insertAttempts(tx, [payoutId], 'manual');
    await applyOutcome(tx, attemptIds, toOutcome(input), actorId);
  });
}

/** Applies to the batch's open attempts only, so it never reaches a payout that was retried elsewhere. */
export function recordBatchOutcome(
  ctx: Context,
  batchId: string,
  actorId: string,
  input: OutcomeInput,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const attemptsQuery = tx.db
      .selectFrom('payoutAttempts')
      .innerJoin('payouts', 'payouts.id', 'payoutAttempts.payoutId')
      .select(['payoutAttempts.id as attemptId', 'payoutAttempts.status', 'channel', 'recordedBy', 'userId'])
      .where('batchId', '=', batchId);
    const userIds = (await attemptsQuery.execute()).map(({ userId }) => userId);
    if (userIds.length === 0) throw notFound();
    await lockWorkers(tx, userIds);
    const attempts = await attemptsQuery.execute();

    const request = { ...input, actorId };
    const targets = attempts.filter(({ status }) => isOpenStatus(status) && status !== input.status);
    if (targets.length === 0) {
      if (attempts.some((attempt) => isRepeatedOutcome(attempt, request))) return;
      throw createBatchRecordedError();
    }
    for (const attempt of targets) {
      const error = findOutcomeError(attempt, request, ctx.payouts !== undefined);
      if (error) throw error;
    }
    await applyOutcome(
      tx,
      targets.map(({ attemptId }) => attemptId),
      toOutcome(input),
      actorId,
    );
  });
}
