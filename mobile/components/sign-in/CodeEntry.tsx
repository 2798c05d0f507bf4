import { formatContact } from '@relevo/domain/contact';
import { formatCountdown } from '@relevo/domain/format';
import { CODE_DIGITS } from '@relevo/domain/sign-in';
import { SECOND_MS } from '@relevo/domain/time';
import { useRef, useState, type ReactNode } from 'react';
import type { OtpInputRef } from 'react-native-otp-entry';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import { useCodeRequest } from '@/hooks/useCodeRequest';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { hasCode } from '@/services/api-error';
import { useSignInAttempt } from '@/state/sign-in';
import { Button } from '../Button';
import { FormError } from '../form/FormError';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { CodeBoxes } from './CodeBoxes';

/** Takes the code sent to a contact, and starts a fresh session with it. A full code submits itself. */
export function CodeEntry({ contact, onEntered }: { contact: string; onEntered?: () => void }): ReactNode {
  const { t, explain } = useText();
  const boxes = useRef<OtpInputRef>(null);
  const [digits, setDigits] = useState('');
  const { entry, lockedUntil } = useCodeEntry(contact);
  const resend = useCodeRequest();
  const resendAt = useSignInAttempt((attempt) => attempt.resendAt);
  const now = useNow(SECOND_MS / 2);
  const timeUntil = (moment: number): string => formatCountdown(Math.round((moment - now) / SECOND_MS));
  const locked = lockedUntil > now;
  const failure = resend.error ?? (hasCode(entry.error, 'locked') ? null : entry.error);

  function submit(code: string): void {
    if (entry.isPending || locked) return;
    resend.reset();
    entry.mutate(code, {
      onSuccess: () => onEntered?.(),
      onError(error) {
        if (hasCode(error, 'code_invalid') || hasCode(error, 'locked')) boxes.current?.setValue('');
      },
    });
  }

  function askAgain(): void {
    entry.reset();
    resend.mutate(contact);
  }

  return (
    <>
      <Text muted centered>
        {t('signIn.sentTo', { contact: formatContact(contact) })}
      </Text>
      <CodeBoxes boxes={boxes} onChange={setDigits} onFilled={submit} />
      <FormError error={failure ? explain(failure) : undefined} />
      <Button
        label={t('common.continue')}
        loading={entry.isPending}
        disabled={locked || digits.length < CODE_DIGITS}
        note={locked ? t('signIn.locked', { time: timeUntil(lockedUntil) }) : undefined}
        onPress={() => submit(digits)}
      />
      {!locked && resendAt > now && (
        <Text variant="caption" muted centered>
          {resend.isSuccess && `${t('signIn.resent')} `}
          {t('signIn.resendIn', { time: timeUntil(resendAt) })}
        </Text>
      )}
      {!locked && resendAt <= now && (
        <TextButton label={t('signIn.resend')} disabled={resend.isPending} onPress={askAgain} />
      )}
    </>
  );
}
