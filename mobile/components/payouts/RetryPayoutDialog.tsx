import type { OpsPayoutDetail } from '@relevo/domain/api/ops-payouts';
import { accept, type Checked } from '@relevo/domain/fields/checked';
import { validatePayoutEmail } from '@relevo/domain/fields/email';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useRetryPayout } from '@/hooks/useOpsPayouts';
import { useRuledForm } from '@/hooks/useRuledForm';
import { useText } from '@/hooks/useText';
import { TextField } from '../form/TextField';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

function validateOptionalEmail(input: string): Checked<string | undefined> {
  return input.trim() === '' ? accept(undefined) : validatePayoutEmail(input);
}

export function RetryPayoutDialog({
  payout,
  onClose,
}: {
  payout: OpsPayoutDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  const mutation = useRetryPayout(payout.id);
  const form = useRuledForm({
    defaults: { payoutEmail: '' },
    rules: { payoutEmail: validateOptionalEmail },
    onSubmit: (values) => mutation.mutateAsync(values).then(onClose),
  });
  const isAnonymised = payout.worker.name === null;
  return (
    <ConfirmDialog
      icon={RotateCw}
      title={t('opsPayouts.retry.title')}
      consequence={t('opsPayouts.retry.body', { email: payout.payoutEmail })}
      confirmLabel={t('opsPayouts.retry.confirm')}
      busy={form.submitting}
      error={form.error}
      onConfirm={form.submit}
      hasUnsavedInput={form.changed}
      onClose={onClose}
    >
      {isAnonymised && (
        <TextField
          label={t('opsPayouts.retry.email')}
          hint={t('opsPayouts.retry.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          {...form.field('payoutEmail')}
        />
      )}
    </ConfirmDialog>
  );
}
