import type {
  QueuedVerification,
  Verification,
  VerificationDecision,
  VerificationDetail,
} from '@relevo/domain/api/verification';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  decideVerification,
  fetchVerificationDetail,
  fetchVerificationQueue,
} from '@/services/ops-verification.service';
import { refreshTopics } from '@/state/query-client';
import { usePages, type Pages } from './usePages';

export function useVerificationQueue(): Pages<QueuedVerification> {
  return usePages(['ops-verifications', 'queue'], fetchVerificationQueue);
}

export function useVerificationDetail(id: string): UseQueryResult<VerificationDetail> {
  return useQuery({
    queryKey: ['ops-verifications', 'detail', id],
    queryFn: () => fetchVerificationDetail(id),
  });
}

export function useDecideVerification(
  id: string,
): UseMutationResult<Verification, Error, VerificationDecision> {
  return useMutation({
    mutationFn: (decision) => decideVerification(id, decision),
    // Also after an error, so that a conflict shows the other reviewer's decision.
    onSettled: () => void refreshTopics('ops-verifications', 'ops-today', 'ops-workers'),
  });
}
