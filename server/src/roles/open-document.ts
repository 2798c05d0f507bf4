import type { User } from '@relevo/domain/api/user';
import { notFound } from '@relevo/domain/refusal';
import type { Context } from '../context';
import { transact } from '../db/transaction';
import { recordHistory } from '../history/record';
import type { NormalizedDocument } from './normalize-document';

/** Returns a document to its owner or to operations. Access by anyone but the owner is recorded. */
export async function openDocument(
  ctx: Context,
  user: User,
  documentId: string,
): Promise<NormalizedDocument> {
  let query = ctx.db
    .selectFrom('documents')
    .innerJoin('verifications', 'verifications.id', 'documents.verificationId')
    .select(['fileName', 'contentType', 'content', 'userId', 'roleId'])
    .where('documents.id', '=', documentId);
  if (!user.isOps) query = query.where('userId', '=', user.id);
  const document = await query.executeTakeFirst();
  if (!document) throw notFound();

  if (document.userId !== user.id) {
    await transact(ctx, (tx) =>
      recordHistory(tx, {
        action: 'document_opened',
        actorId: user.id,
        workerId: document.userId,
        details: { roleId: document.roleId },
      }),
    );
  }
  return document;
}
