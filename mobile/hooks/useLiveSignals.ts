import { useEffect, useState } from 'react';
import { probeApi } from '@/services/health.service';
import { connectLive, onShiftPulses, refollow } from '@/services/live.service';
import { queryClient, refreshTopics } from '@/state/query-client';
import { useAccount } from '@/state/session';
import { clearShiftPulses, recordShiftPulses } from '@/state/shift-pulses';
import { useLazyModule } from './useLazyModule';

/** With the verified roles, these decide which signals the server sends to the socket. */
const SUBSCRIPTION_FIELDS = ['lat', 'lng', 'radiusKm', 'tier', 'isOps'] as const;

/** Keeps the session's socket open, and routes its events to the query cache and the pulse store. */
export function useLiveSignals(token: string): void {
  const [startedAtMs] = useState(() => performance.now());
  const createSocket = useLazyModule('socket', () => import('socket.io-client'))?.io;

  useEffect(() => {
    if (!createSocket) return undefined;
    const options = { createSocket, token, startedAtMs };
    return connectLive(options, {
      onStale: (topics) => void refreshTopics(...topics),
      onReconnect: () => void queryClient.invalidateQueries(),
      onTrouble: () => void probeApi(),
      onDismissed: () => void refreshTopics('me'),
    });
  }, [createSocket, token, startedAtMs]);

  useEffect(() => onShiftPulses(recordShiftPulses), []);
  useEffect(() => clearShiftPulses, []);

  useEffect(
    () =>
      useAccount.subscribe(({ user }, { user: before }) => {
        const hasFieldChanged = SUBSCRIPTION_FIELDS.some((field) => user?.[field] !== before?.[field]);
        const hasRoleCountChanged = user?.roleIds.length !== before?.roleIds.length;
        if (user && (hasFieldChanged || hasRoleCountChanged)) refollow();
      }),
    [],
  );
}
