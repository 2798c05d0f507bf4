import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';

/** The error state of one section of a screen. */
export function InlineError({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t, explain } = useText();
  return (
    <Callout tone="bad" action={{ label: t('common.retry'), onPress: onRetry }}>
      {explain(error)}
    </Callout>
  );
}
