import type { ReactNode } from 'react';
import { useOffline } from '@/state/connection';
import { InlineError } from './InlineError';

/** Says that what is on screen could not be refreshed. Offline, the banner already does. */
export function RefreshFailure({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => unknown;
}): ReactNode {
  if (useOffline() || !error) return null;
  return <InlineError error={error} onRetry={onRetry} />;
}
