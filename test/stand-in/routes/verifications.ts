import { randomUUID } from 'node:crypto';
import { unescape } from 'node:querystring';
import { pageQuery } from '@relevo/domain/api/common';
import {
  verificationDecisionSchema,
  verificationRequestSchema,
  type Verification,
  type VerificationDocument,
} from '@relevo/domain/api/verification';
import {
  DOCUMENT_CONTENT_TYPES,
  formatTooLargeMessage,
  formatUnsupportedTypeMessage,
  MAX_DOCUMENT_BYTES,
  sanitizeFileName,
} from '@relevo/domain/documents';
import { invalid } from '@relevo/domain/refusal';
import { buildRoleList } from '@relevo/domain/role-list';
import {
  assertCanDecide,
  assertCanSubmit,
  validateAnswers,
  validateDocumentCount,
} from '@relevo/domain/verification';
import { parseInput } from '@relevo/server/http/validation';
import { paginateItems, type Route, type RouteRequest } from '../route';
import { filterByUser, getById, type Store } from '../store';

/** Unlike the server, this trusts the part's content type and does not store the content. */
function toDocument(file: File): VerificationDocument {
  // Expo's fetch percent-encodes the file name.
  const uploadName = unescape(file.name);
  const contentType = DOCUMENT_CONTENT_TYPES.find((type) => type === file.type);
  if (!contentType) throw invalid({ documents: formatUnsupportedTypeMessage(uploadName) });
  if (file.size > MAX_DOCUMENT_BYTES) throw invalid({ documents: formatTooLargeMessage(uploadName) });

  const id = randomUUID();
  const fileName = sanitizeFileName(uploadName, contentType);
  return { id, url: `/documents/${id}`, fileName, contentType, sizeBytes: file.size };
}

function parseVerificationForm(form: FormData) {
  const { roleId, ...input } = parseInput(verificationRequestSchema, {
    roleId: form.get('roleId'),
    answers: JSON.parse(String(form.get('answers'))),
    documents: form.getAll('documents'),
  });
  const answers = validateAnswers(roleId, input.answers);
  if (!answers.ok) throw invalid({ answers: answers.problem });
  const files = validateDocumentCount(roleId, input.documents);
  if (!files.ok) throw invalid({ documents: files.problem });
  return { roleId, answers: answers.value, documents: files.value.map(toDocument) };
}

function submitVerification({ store, user, body, now }: RouteRequest): Verification {
  const input = parseVerificationForm(body as FormData);
  const previous = filterByUser(store.verifications, user).find(({ roleId }) => roleId === input.roleId);
  assertCanSubmit(previous?.status ?? 'none');

  const verification: Verification = {
    ...input,
    id: randomUUID(),
    userId: user.id,
    status: 'pending',
    reason: null,
    documentUrls: input.documents.map((document) => document.url),
    updatedAt: now.toISOString(),
  };
  store.verifications = [...store.verifications.filter((other) => other !== previous), verification];
  return verification;
}

function decideVerification({ store, user, id, body, now }: RouteRequest): Verification {
  const input = parseInput(verificationDecisionSchema, body);
  const verification = getById(store.verifications, id);
  const isRetry = verification.status === input.decision && store.reviewerIds.get(id) === user.id;
  if (isRetry) return verification;
  assertCanDecide(verification, user.id);

  verification.status = input.decision;
  verification.reason = input.decision === 'rejected' ? input.reason : null;
  verification.updatedAt = now.toISOString();
  store.reviewerIds.set(id, user.id);
  if (input.decision === 'approved')
    getById(store.users, verification.userId).roleIds.push(verification.roleId);
  return verification;
}

function listRoles({ store, user, locale }: RouteRequest) {
  return { items: buildRoleList(filterByUser(store.verifications, user), locale), nextCursor: null };
}

function attachWorker(store: Store, verification: Verification) {
  return { ...verification, worker: getById(store.users, verification.userId) };
}

function listPendingVerifications({ store, query }: RouteRequest) {
  const items = store.verifications
    .filter(({ status }) => status === 'pending')
    .map((verification) => attachWorker(store, verification));
  return paginateItems(items, parseInput(pageQuery, query));
}

function getVerification({ store, id }: RouteRequest) {
  return attachWorker(store, getById(store.verifications, id));
}

export const VERIFICATION_ROUTES: Route[] = [
  { pattern: 'GET /roles', access: 'account', handle: listRoles },
  { pattern: 'POST /verifications', access: 'worker', handle: submitVerification },
  { pattern: 'GET /ops/verifications', access: 'ops', handle: listPendingVerifications },
  { pattern: 'GET /ops/verifications/:id', access: 'ops', handle: getVerification },
  { pattern: 'POST /ops/verifications/:id/decision', access: 'ops', handle: decideVerification },
];
