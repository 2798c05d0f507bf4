import { checkReason } from '@relevo/domain/fields/text';
import type { ComponentProps, ReactNode } from 'react';
import { useRuledForm } from '@/hooks/useRuledForm';
import { TextField } from '../form/TextField';
import { ConfirmDialog } from './ConfirmDialog';

interface Props extends Omit<ComponentProps<typeof ConfirmDialog>, 'onConfirm' | 'busy' | 'error'> {
  fieldLabel: string;
  /** The dialog closes when this succeeds, and shows the error with the text kept when it fails. */
  onConfirm: (reason: string) => Promise<unknown>;
}

/** A confirmation that needs a reason in words. */
export function ReasonDialog({ fieldLabel, onConfirm, children, ...dialog }: Props): ReactNode {
  const form = useRuledForm({
    defaults: { reason: '' },
    rules: { reason: checkReason },
    onSubmit: ({ reason }) => onConfirm(reason).then(dialog.onClose),
  });
  return (
    <ConfirmDialog
      {...dialog}
      busy={form.submitting}
      error={form.error}
      hasUnsavedInput={form.changed}
      onConfirm={form.submit}
    >
      {children}
      <TextField multiline label={fieldLabel} {...form.field('reason')} />
    </ConfirmDialog>
  );
}
