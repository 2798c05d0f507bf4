import type { Page } from '@relevo/domain/api/common';
import type {
  QueuedVerification,
  Verification,
  VerificationDecision,
  VerificationDetail,
} from '@relevo/domain/api/verification';
import { call } from './client';

export const fetchVerificationQueue = (cursor: string | null): Promise<Page<QueuedVerification>> =>
  call('GET', '/ops/verifications', { query: { cursor } });

export const fetchVerificationDetail = (id: string): Promise<VerificationDetail> =>
  call('GET', `/ops/verifications/${id}`);

export const decideVerification = (id: string, decision: VerificationDecision): Promise<Verification> =>
  call('POST', `/ops/verifications/${id}/decision`, { body: decision });
