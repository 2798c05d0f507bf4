import { SECOND_MS } from '@relevo/domain/time';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { ApiError } from '@/services/api-error';
import { verifyCode } from '@/services/auth.service';
import { queryClient } from '@/state/query-client';
import { serverNow } from '@/state/server-clock';
import { startSession } from '@/state/session';

/** Trades a code for a session, and remembers how long a lock lasts. */
export function useCodeEntry(contact: string): {
  entry: UseMutationResult<void, Error, string>;
  lockedUntil: number;
} {
  const [lockedUntil, setLockedUntil] = useState(0);
  const entry = useMutation({
    async mutationFn(code: string) {
      const { token, user } = await verifyCode(contact, code);
      queryClient.setQueryData(['me'], user);
      await startSession(token, user);
    },
    onError(error) {
      if (error instanceof ApiError && error.status < 500 && error.retryAfterSeconds) {
        setLockedUntil(serverNow() + error.retryAfterSeconds * SECOND_MS);
      }
    },
  });
  return { entry, lockedUntil };
}
