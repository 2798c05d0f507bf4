import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { revokeToken } from '@/services/auth.service';
import { endSession } from '@/state/session';

async function signOut(): Promise<void> {
  await revokeToken();
  await endSession();
}

/** Revokes the token on the server, then clears the account's data from the device. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: signOut });
}
