import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState, type ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before leaving a screen that holds unsaved input. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmDialog
      destructive
      icon={PencilOff}
      title={t('common.discard.title')}
      consequence={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      keepLabel={t('common.discard.stay')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
