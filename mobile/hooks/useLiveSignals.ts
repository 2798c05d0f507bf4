import { useEffect } from 'react';
import { probeApi } from '@/services/health.service';
import { connectLive, onShiftPulses, refollow } from '@/services/live.service';
import { queryClient, refreshTopics } from '@/state/query-client';
import { useAccount } from '@/state/session';
import { clearShiftPulses, recordShiftPulses } from '@/state/shift-pulses';

/** Keeps the session's socket open, and routes its events to the query cache and the pulse store. */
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

  useEffect(() => onShiftPulses(recordShiftPulses), []);
  useEffect(() => clearShiftPulses, []);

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
