import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '@/hooks/useText';
import { hasCode } from '@/services/api-error';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t, explain } = useText();
  const isNotFound = hasCode(error, 'not_found');
  return (
    <View role="alert">
      <EmptyState
        icon={isNotFound ? SearchX : CloudOff}
        tone="bad"
        title={t('common.error.title')}
        body={isNotFound ? t('common.error.notFound') : explain(error)}
      >
        <Button variant="tinted" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}
