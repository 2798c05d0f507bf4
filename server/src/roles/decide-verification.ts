import type { Verification, VerificationDecision } from '@relevo/domain/api/verification';
import { notFound } from '@relevo/domain/refusal';
import { assertCanDecide } from '@relevo/domain/verification';
import { lockWorkers } from '../bookings/locks';
import type { Context } from '../context';
import { transact } from '../db/transaction';
import { recordHistory } from '../history/record';
import { notifyUser } from '../notices/notify';
import { readVerification } from './verification-view';

export function decideVerification(
  ctx: Context,
  reviewerId: string,
  verificationId: string,
  input: VerificationDecision,
): Promise<Verification> {
  return transact(ctx, async (tx) => {
    const { userId, roleId } = await readVerification(tx.db, verificationId);
    // The worker's row lock serializes decisions, resubmissions and revocations.
    await lockWorkers(tx, [userId]);
    const current = await tx.db
      .selectFrom('verifications')
      .select(['userId', 'status', 'decidedBy'])
      .where('id', '=', verificationId)
      .executeTakeFirst();
    if (!current) throw notFound();

    const isRetry = current.status === input.decision && current.decidedBy === reviewerId;
    if (isRetry) return readVerification(tx.db, verificationId);
    assertCanDecide(current, reviewerId);

    const reason = input.decision === 'rejected' ? input.reason : null;
    await tx.db
      .updateTable('verifications')
      .set({ status: input.decision, reason, decidedBy: reviewerId, updatedAt: tx.now })
      .where('id', '=', verificationId)
      .execute();

    const historyEntry = { actorId: reviewerId, workerId: userId, details: { roleId }, note: reason };
    if (input.decision === 'approved') {
      await recordHistory(tx, { ...historyEntry, action: 'verification_approved' });
      await notifyUser(tx, userId, { kind: 'verification_approved', values: { roleId } });
      tx.signals.worker(userId, 'me', 'shifts');
    } else {
      await recordHistory(tx, { ...historyEntry, action: 'verification_rejected' });
      await notifyUser(tx, userId, {
        kind: 'verification_rejected',
        values: { roleId, reason: input.reason },
      });
    }
    tx.signals.worker(userId, 'roles');
    tx.signals.ops('ops-verifications', 'ops-today', 'ops-workers');
    return readVerification(tx.db, verificationId);
  });
}
