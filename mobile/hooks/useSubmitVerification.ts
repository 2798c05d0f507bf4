import type { Verification } from '@relevo/domain/api/verification';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { submitVerification, type VerificationUpload } from '@/services/verification.service';
import { refreshTopics } from '@/state/query-client';

export function useSubmitVerification(): UseMutationResult<Verification, Error, VerificationUpload> {
  return useMutation({
    mutationFn: submitVerification,
    // Also after an error: if only the response was lost, the role is already pending.
    onSettled: () => refreshTopics('roles'),
  });
}
