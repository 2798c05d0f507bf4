import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  return (
    <ConfirmDialog
      destructive
      icon={PencilOff}
      title={t('common.discard.title')}
      consequence={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      keepLabel={t('common.discard.stay')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
