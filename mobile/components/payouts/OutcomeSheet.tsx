import type { OutcomeInput } from '@relevo/domain/api/ops-payouts';
import { accept } from '@relevo/domain/fields/checked';
import { checkReason } from '@relevo/domain/fields/text';
import { validateProviderRef, type OutcomeStatus } from '@relevo/domain/payouts';
import type { ReactNode } from 'react';
import { useRuledForm } from '@/hooks/useRuledForm';
import { useText } from '@/hooks/useText';
import { showToast } from '@/state/toast';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { FormError } from '../form/FormError';
import { Segmented } from '../form/Segmented';
import { TextField } from '../form/TextField';
import { Sheet } from '../overlay/Sheet';

interface Props {
  subtitle: string;
  statuses: readonly OutcomeStatus[];
  onSubmit: (outcome: OutcomeInput) => Promise<unknown>;
  onClose: () => void;
}

interface FormValues {
  status: OutcomeStatus;
  providerRef: string;
  failureReason: string;
}

const DEFAULT_VALUES: FormValues = { status: 'paid', providerRef: '', failureReason: '' };

// Only the field that is visible for the chosen status is validated and sent.
const RULES = {
  providerRef: (input: string, { status }: FormValues) =>
    status === 'failed' ? accept('') : validateProviderRef(input),
  failureReason: (input: string, { status }: FormValues) =>
    status === 'failed' ? checkReason(input) : accept(''),
};

export function OutcomeSheet({ subtitle, statuses, onSubmit, onClose }: Props): ReactNode {
  const { t } = useText();
  const form = useRuledForm({
    defaults: DEFAULT_VALUES,
    rules: RULES,
    async onSubmit(outcome) {
      await onSubmit(outcome);
      onClose();
      showToast(t('opsPayouts.outcome.success'));
    },
  });
  const { status, providerRef, failureReason } = form.values;
  return (
    <Sheet
      title={t('opsPayouts.outcome.title')}
      subtitle={subtitle}
      hasUnsavedInput={providerRef !== '' || failureReason !== ''}
      onClose={onClose}
      footer={
        <>
          <FormError error={form.error} />
          <Button
            variant={status === 'failed' ? 'red' : 'navy'}
            label={t(`opsPayouts.outcome.submit.${status}`)}
            loading={form.submitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <Segmented
        label={t('opsPayouts.outcome.status')}
        options={statuses.map((value) => ({ value, label: t(`earnings.status.${value}`) }))}
        {...form.field('status')}
      />
      <Callout tone={status === 'failed' ? 'warning' : 'navy'}>
        {t(`opsPayouts.outcome.hint.${status}`)}
      </Callout>
      {status === 'failed' && (
        <TextField multiline label={t('opsPayouts.outcome.failureReason')} {...form.field('failureReason')} />
      )}
      {status !== 'failed' && (
        <TextField
          label={t('opsPayouts.outcome.providerRef')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          {...form.field('providerRef')}
          // An outcome cannot be undone, so the return key only dismisses the keyboard.
          onNext={undefined}
        />
      )}
    </Sheet>
  );
}
