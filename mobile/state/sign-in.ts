import { personalStore } from './stores';

/** Saved, because a phone may close the app while its owner fetches the code. */
export const useSignInAttempt = personalStore<{ contact: string | null; resendAt: number }>('sign-in', {
  contact: null,
  resendAt: 0,
});
