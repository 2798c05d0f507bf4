import { useEffect } from 'react';
import { probeApi } from '@/services/health.service';
import { connectLive, refollow } from '@/services/live.service';
import { queryClient, refreshTopics } from '@/state/query-client';
import { useAccount } from '@/state/session';

/** Keeps the socket open for a session. It only says what to fetch again. */
export function useLiveSignals(token: string): void {
  useEffect(
    () =>
      connectLive(token, {
        onStale: (topics) => void refreshTopics(...topics),
        onReconnect: () => void queryClient.invalidateQueries(),
        onTrouble: () => void probeApi(),
        onDismissed: () => void refreshTopics('me'),
      }),
    [token],
  );

  useEffect(
    () =>
      useAccount.subscribe(({ user }, { user: before }) => {
        const reachChanged = (['lat', 'lng', 'radiusKm', 'isOps'] as const).some(
          (field) => user?.[field] !== before?.[field],
        );
        if (user && reachChanged) refollow();
      }),
    [],
  );
}
