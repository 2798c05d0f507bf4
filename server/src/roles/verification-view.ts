import type { Page, PageQuery } from '@relevo/domain/api/common';
import type {
  QueuedVerification,
  Verification,
  VerificationDetail,
  VerificationDocument,
} from '@relevo/domain/api/verification';
import { notFound } from '@relevo/domain/refusal';
import { sql, type SelectQueryBuilder } from 'kysely';
import { readPageRows } from '../db/keyset';
import type { Db, Tables } from '../db/tables';
import { byInstant, readCursor, toPage } from '../http/paging';
import { readUser } from '../profile/user-view';
import { selectWorkerSummary } from '../workers/worker-summary';

type VerificationRow = Omit<Verification, 'documentUrls' | 'updatedAt'> & { updatedAt: Date };

// octet_length reads the TOAST pointer, so this never loads a document's content.
const DOCUMENTS_COLUMN = sql<VerificationDocument[]>`(
  select coalesce(json_agg(json_build_object(
    'id', documents.id, 'url', '/documents/' || documents.id, 'fileName', file_name,
    'contentType', content_type, 'sizeBytes', octet_length(content)
  ) order by position), '[]')
  from documents where verification_id = verifications.id
)`.as('documents');

function selectVerifications(db: Db): SelectQueryBuilder<Tables, 'verifications', VerificationRow> {
  return db
    .selectFrom('verifications')
    .select(['id', 'userId', 'roleId', 'status', 'answers', 'reason', 'updatedAt', DOCUMENTS_COLUMN]);
}

function toVerification(row: VerificationRow): Verification {
  return {
    ...row,
    documentUrls: row.documents.map((document) => document.url),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export async function readVerification(db: Db, verificationId: string): Promise<Verification> {
  const row = await selectVerifications(db).where('id', '=', verificationId).executeTakeFirst();
  if (!row) throw notFound();
  return toVerification(row);
}

export async function readVerificationDetail(db: Db, verificationId: string): Promise<VerificationDetail> {
  const verification = await readVerification(db, verificationId);
  const { id, authId, name, tier, reliability, dob, town, roleIds } = await readUser(db, verification.userId);
  return { ...verification, worker: { id, authId, name, tier, reliability, dob, town, roleIds } };
}

export async function listUserVerifications(db: Db, userId: string): Promise<Verification[]> {
  const rows = await selectVerifications(db).where('userId', '=', userId).execute();
  return rows.map(toVerification);
}

export async function listPendingVerifications(
  db: Db,
  { cursor, limit }: PageQuery,
): Promise<Page<QueuedVerification>> {
  const query = selectVerifications(db)
    .select(selectWorkerSummary('verifications.userId'))
    .where('status', '=', 'pending');
  const cursorKey = readCursor(byInstant, cursor);
  const rows = await readPageRows(query, {
    sortColumns: ['updatedAt', 'id'],
    direction: 'asc',
    cursorKey,
    limit,
  });
  return toPage(
    rows,
    limit,
    (row) => [row.updatedAt, row.id],
    (row) => ({ ...toVerification(row), worker: row.worker }),
  );
}
