import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t, explain } = useText();
  return (
    <View role="alert">
      <EmptyState icon={CloudOff} tone="bad" title={t('common.error.title')} body={explain(error)}>
        <Button variant="tinted" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}
