import { validateRosterMessage } from '@relevo/domain/fields/shift';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useSendRosterMessage } from '@/hooks/useOpsShifts';
import { useRuledForm } from '@/hooks/useRuledForm';
import { useText } from '@/hooks/useText';
import { showToast } from '@/state/toast';
import { TextField } from '../form/TextField';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

interface Props {
  shiftId: string;
  onClose: () => void;
}

export function RosterMessageDialog({ shiftId, onClose }: Props): ReactNode {
  const { t } = useText();
  const mutation = useSendRosterMessage(shiftId);
  const form = useRuledForm({
    defaults: { message: '' },
    rules: { message: validateRosterMessage },
    async onSubmit({ message }) {
      const { recipientCount } = await mutation.mutateAsync(message);
      showToast(t('opsShifts.message.success', { count: recipientCount }));
      onClose();
    },
  });
  return (
    <ConfirmDialog
      icon={MessageSquare}
      title={t('opsShifts.message.action')}
      consequence={t('opsShifts.message.consequence')}
      confirmLabel={t('opsShifts.message.send')}
      busy={form.submitting}
      error={form.error}
      onConfirm={form.submit}
      hasUnsavedInput={form.changed}
      onClose={onClose}
    >
      <TextField multiline label={t('opsShifts.message.label')} {...form.field('message')} />
    </ConfirmDialog>
  );
}
