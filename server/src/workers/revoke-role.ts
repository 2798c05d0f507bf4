import { notFound, ownCase, Refusal } from '@relevo/domain/refusal';
import type { RoleId } from '@relevo/domain/roles';
import { cancelFutureBookings } from '../bookings/cancel-future-bookings';
import { lockWorkers } from '../bookings/locks';
import type { Tx } from '../db/transaction';
import { recordHistory } from '../history/record';
import { notifyUser } from '../notices/notify';

interface RoleRevocation {
  actorId: string;
  workerId: string;
  roleId: RoleId;
  reason: string;
}

const createRoleNotApprovedError = (): Refusal =>
  new Refusal(409, 'role_not_approved', {
    en: "This worker isn't verified for this role. A colleague may have just revoked it.",
    es: 'Esta persona no está verificada en este puesto. Puede que alguien del equipo lo acabe de retirar.',
  });

/** Rejects an approved verification, and cancels the worker's future bookings in that role without penalty. */
export async function revokeRole(
  tx: Tx,
  { actorId, workerId, roleId, reason }: RoleRevocation,
): Promise<void> {
  if (actorId === workerId) throw ownCase();
  await lockWorkers(tx, [workerId]);
  const verification = await tx.db
    .selectFrom('verifications')
    .select(['id', 'status', 'decidedBy', 'reason'])
    .where('userId', '=', workerId)
    .where('roleId', '=', roleId)
    .executeTakeFirstOrThrow(notFound);
  const isRetry =
    verification.status === 'rejected' &&
    verification.decidedBy === actorId &&
    verification.reason === reason;
  if (isRetry) return;
  if (verification.status !== 'approved') throw createRoleNotApprovedError();

  await tx.db
    .updateTable('verifications')
    .set({ status: 'rejected', reason, decidedBy: actorId, updatedAt: tx.now })
    .where('id', '=', verification.id)
    .execute();
  const cancelledBookings = await cancelFutureBookings(tx, {
    userId: workerId,
    cause: 'role_revoked',
    roleId,
  });
  await recordHistory(tx, { action: 'role_revoked', details: { roleId }, actorId, workerId, note: reason });
  await notifyUser(tx, workerId, { kind: 'role_revoked', values: { roleId, reason, cancelledBookings } });
  tx.signals.worker(workerId, 'me', 'roles', 'shifts');
  tx.signals.ops('ops-workers', 'ops-verifications');
}
