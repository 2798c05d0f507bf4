import type { Verification, VerificationRequest } from '@relevo/domain/api/verification';
import { invalid } from '@relevo/domain/refusal';
import type { RoleId } from '@relevo/domain/roles';
import { assertCanSubmit, validateAnswers, validateDocumentCount } from '@relevo/domain/verification';
import type { Context } from '../context';
import { transact, type Tx } from '../db/transaction';
import { lockActiveAccount } from '../deletion/account-lock';
import { normalizeDocument, type NormalizedDocument } from './normalize-document';
import { readVerification } from './verification-view';

/**
 * Deletes a rejected request with its documents, and throws 409 for a pending or approved one.
 * The replacement gets a new id, so a decision made on a stale screen cannot apply to it.
 */
async function deleteRejectedRequest({ db }: Tx, userId: string, roleId: RoleId): Promise<void> {
  const previous = await db
    .selectFrom('verifications')
    .select(['id', 'status'])
    .where('userId', '=', userId)
    .where('roleId', '=', roleId)
    .executeTakeFirst();
  if (!previous) return;
  assertCanSubmit(previous.status);
  await db.deleteFrom('verifications').where('id', '=', previous.id).execute();
}

export async function submitVerification(
  ctx: Context,
  userId: string,
  request: VerificationRequest,
): Promise<Verification> {
  const { roleId } = request;
  const answers = validateAnswers(roleId, request.answers);
  if (!answers.ok) throw invalid({ answers: answers.problem });
  const files = validateDocumentCount(roleId, request.documents);
  if (!files.ok) throw invalid({ documents: files.problem });

  // Sequential and outside the transaction, so that decoding uses bounded memory and holds no lock.
  const documents: NormalizedDocument[] = [];
  for (const file of files.value) documents.push(await normalizeDocument(file));

  return transact(ctx, async (tx) => {
    await lockActiveAccount(tx, userId);
    await deleteRejectedRequest(tx, userId, roleId);
    const { id: verificationId } = await tx.db
      .insertInto('verifications')
      .values({ userId, roleId, status: 'pending', answers: answers.value, updatedAt: tx.now })
      .returning('id')
      .executeTakeFirstOrThrow();
    for (const [position, document] of documents.entries()) {
      await tx.db
        .insertInto('documents')
        .values({ ...document, verificationId, position })
        .execute();
    }
    tx.signals.worker(userId, 'roles');
    tx.signals.ops('ops-verifications', 'ops-today', 'ops-workers');
    return readVerification(tx.db, verificationId);
  });
}
