import { MAX_DOCUMENT_COUNT, TOO_MANY_DOCUMENTS_MESSAGE } from './documents';
import { accept, reject, type Checked } from './fields/checked';
import { ownCase, Refusal } from './refusal';
import { ROLE_CRITERIA } from './role-criteria';
import type { RoleId } from './roles';
import type { VerificationStatus } from './statuses';

/** Maps a question id to its yes/no answer. */
export type Answers = Record<string, boolean>;

/** Requires a boolean for each question of `roleId`, and drops every other key. */
export function validateAnswers(roleId: RoleId, input: Record<string, unknown>): Checked<Answers> {
  const answers: Answers = {};
  for (const { id } of ROLE_CRITERIA[roleId].questions) {
    const answer = input[id];
    if (typeof answer !== 'boolean') {
      return reject({ en: 'Answer every question with yes or no.', es: 'Responde sí o no a cada pregunta.' });
    }
    answers[id] = answer;
  }
  return accept(answers);
}

export function validateDocumentCount<Document>(roleId: RoleId, documents: Document[]): Checked<Document[]> {
  if (documents.length > MAX_DOCUMENT_COUNT) return reject(TOO_MANY_DOCUMENTS_MESSAGE);
  if (documents.length < ROLE_CRITERIA[roleId].minDocumentCount) {
    return reject({
      en: 'This role needs your certificate. Add it as a photo or a PDF.',
      es: 'Este puesto requiere tu certificado. Agrégalo como foto o PDF.',
    });
  }
  return accept(documents);
}

/** Throws 409 unless the role's current `status` allows a new request. */
export function assertCanSubmit(status: VerificationStatus): void {
  if (status === 'pending') {
    throw new Refusal(409, 'already_pending', {
      en: 'We already have your request for this role and are reviewing it.',
      es: 'Ya tenemos tu solicitud para este puesto y la estamos revisando.',
    });
  }
  if (status === 'approved') {
    throw new Refusal(409, 'already_verified', {
      en: 'You are already verified for this role.',
      es: 'Ya tienes este puesto verificado.',
    });
  }
}

/** Throws 403 when `reviewerId` owns the request, and 409 when it is no longer pending. */
export function assertCanDecide(
  verification: { userId: string; status: VerificationStatus },
  reviewerId: string,
): void {
  if (verification.userId === reviewerId) throw ownCase();
  if (verification.status === 'approved') {
    throw new Refusal(409, 'already_decided', {
      en: 'This request has already been approved.',
      es: 'Esta solicitud ya fue aprobada.',
    });
  }
  if (verification.status === 'rejected') {
    throw new Refusal(409, 'already_decided', {
      en: 'This request has already been rejected.',
      es: 'Esta solicitud ya fue rechazada.',
    });
  }
}
