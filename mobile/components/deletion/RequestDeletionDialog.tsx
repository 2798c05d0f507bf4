import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useRequestDeletion } from '@/hooks/useDeletion';
import { useText } from '@/hooks/useText';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

interface Props {
  /** Already formatted for display. */
  erasureDate: string;
  onClose: () => void;
}

export function RequestDeletionDialog({ erasureDate, onClose }: Props): ReactNode {
  const { t, explain } = useText();
  const request = useRequestDeletion();
  return (
    <ConfirmDialog
      destructive
      icon={Trash2}
      title={t('privacy.deletion.confirmTitle')}
      consequence={t('privacy.deletion.confirmBody', { date: erasureDate })}
      confirmLabel={t('privacy.deletion.confirm')}
      keepLabel={t('privacy.deletion.cancel')}
      busy={request.isPending}
      error={request.error ? explain(request.error) : undefined}
      onConfirm={request.mutate}
      onClose={onClose}
    />
  );
}
