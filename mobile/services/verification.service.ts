import type { Page } from '@relevo/domain/api/common';
import type { Role, Verification } from '@relevo/domain/api/verification';
import type { RoleId } from '@relevo/domain/roles';
import type { Answers } from '@relevo/domain/verification';
import { call, download } from './client';
import type { Download } from './download';

export interface VerificationUpload {
  roleId: RoleId;
  answers: Answers;
  files: Blob[];
}

export async function fetchRoles(): Promise<Role[]> {
  const page = await call<Page<Role>>('GET', '/roles');
  return page.items;
}

export function submitVerification({ roleId, answers, files }: VerificationUpload): Promise<Verification> {
  const body = new FormData();
  body.append('roleId', roleId);
  body.append('answers', JSON.stringify(answers));
  for (const file of files) body.append('documents', file);
  return call('POST', '/verifications', { body });
}

export const downloadDocument = (url: string): Promise<Download> => download('GET', url);
