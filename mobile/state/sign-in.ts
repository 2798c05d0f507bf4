import { getCodeExpiryCutoff, RESEND_WAIT_SECONDS } from '@relevo/domain/sign-in';
import { SECOND_MS, shifted } from '@relevo/domain/time';
import { serverNow } from './server-clock';
import { personalStore } from './stores';

/** Saved, because a phone may close the app while its owner fetches the code. */
export const useSignInAttempt = personalStore<{ contact: string | null; resendAt: number }>('sign-in', {
  contact: null,
  resendAt: 0,
});

export function hasUnexpiredCode(): boolean {
  const sentAt = shifted(useSignInAttempt.getState().resendAt, -RESEND_WAIT_SECONDS * SECOND_MS);
  return sentAt > getCodeExpiryCutoff(serverNow());
}
