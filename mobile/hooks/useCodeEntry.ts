import { SECOND_MS } from '@relevo/domain/time';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { ApiError, isUnanswered } from '@/services/api-error';
import { revokeToken, verifyCode } from '@/services/auth.service';
import { serverNow } from '@/state/server-clock';
import { startSession, useSession } from '@/state/session';

const MAX_REVOKE_RETRIES = 5;

/** Exchanges a code for a session and revokes any session that it replaces. `lockedUntil` is in epoch ms. */
export function useCodeEntry(contact: string): {
  entry: UseMutationResult<void, Error, string>;
  lockedUntil: number;
} {
  const [lockedUntil, setLockedUntil] = useState(0);
  const revocation = useMutation({
    mutationFn: revokeToken,
    retry: (failureCount, error) => isUnanswered(error) && failureCount < MAX_REVOKE_RETRIES,
  });
  const entry = useMutation({
    async mutationFn(code: string) {
      const previousToken = useSession.getState().token;
      const { token, user } = await verifyCode(contact, code);
      await startSession(token, user);
      // Revoked only once the new token is stored, so that a lost response cannot sign the user out.
      if (previousToken) revocation.mutate(previousToken);
    },
    onError(error) {
      if (error instanceof ApiError && error.status < 500 && error.retryAfterSeconds) {
        setLockedUntil(serverNow() + error.retryAfterSeconds * SECOND_MS);
      }
    },
  });
  return { entry, lockedUntil };
}
