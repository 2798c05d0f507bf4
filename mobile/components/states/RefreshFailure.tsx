import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Callout } from '../Callout';

/** Says that what is on screen could not be refreshed. Offline, the banner already does. */
export function RefreshFailure({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => unknown;
}): ReactNode {
  const { t, explain } = useText();
  if (useOffline() || !error) return null;
  return (
    <Callout tone="bad" action={{ label: t('common.retry'), onPress: onRetry }}>
      {explain(error)}
    </Callout>
  );
}
