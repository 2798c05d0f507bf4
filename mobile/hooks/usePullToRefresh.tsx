import { useState, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { PullControl } from '@/components/layout/PullControl';

/** A scroll view's `refreshControl`. It spins only for a pull, never for a refresh in the background. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [pulled, setPulled] = useState(false);
  if (!refresh) return undefined;
  const onRefresh = (): void => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  };
  return <PullControl refreshing={pulled} onRefresh={onRefresh} />;
}
