import type { Role, Verification } from './api/verification';
import { ROLE_CRITERIA } from './role-criteria';
import { ROLE_IDS, ROLES } from './roles';
import type { Locale } from './wording';

/** Returns every role in `locale`, each with its entry from one worker's `verifications`. */
export function buildRoleList(verifications: Verification[], locale: Locale): Role[] {
  return ROLE_IDS.map((roleId) => {
    const { requirements, minDocumentCount, questions } = ROLE_CRITERIA[roleId];
    const verification = verifications.find((candidate) => candidate.roleId === roleId) ?? null;
    return {
      id: roleId,
      industry: ROLES[roleId].industry,
      name: ROLES[roleId].name[locale],
      requirements: requirements.map((requirement) => requirement[locale]),
      minDocumentCount,
      questions: questions.map(({ id, text }) => ({ id, text: text[locale] })),
      status: verification?.status ?? 'none',
      verification,
    };
  });
}
