import { ROLE_CRITERIA } from '@relevo/domain/role-criteria';
import type { RoleId } from '@relevo/domain/roles';

export function createAnswers(roleId: RoleId) {
  return Object.fromEntries(ROLE_CRITERIA[roleId].questions.map(({ id }) => [id, true]));
}

export function createVerificationForm(roleId: RoleId, documents: File[] = []) {
  const form = new FormData();
  form.append('roleId', roleId);
  form.append('answers', JSON.stringify(createAnswers(roleId)));
  for (const document of documents) form.append('documents', document);
  return form;
}
