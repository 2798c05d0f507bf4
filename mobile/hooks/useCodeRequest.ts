import { RESEND_WAIT_SECONDS } from '@relevo/domain/sign-in';
import { SECOND_MS } from '@relevo/domain/time';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { hasCode } from '@/services/api-error';
import { requestCode } from '@/services/auth.service';
import { serverNow } from '@/state/server-clock';
import { useSignInAttempt } from '@/state/sign-in';

async function askForCode(contact: string): Promise<void> {
  const waitSeconds = await requestCode(contact).then(
    () => RESEND_WAIT_SECONDS,
    (error: unknown) => {
      // The code sent a moment ago still works, so carry on to entering it.
      if (hasCode(error, 'resend_too_soon')) return error.retryAfterSeconds ?? RESEND_WAIT_SECONDS;
      throw error;
    },
  );
  useSignInAttempt.setState({ contact, resendAt: serverNow() + waitSeconds * SECOND_MS });
}

export const useCodeRequest = (): UseMutationResult<void, Error, string> =>
  useMutation({ mutationFn: askForCode });
