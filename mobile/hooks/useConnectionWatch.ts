import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { watchNetwork } from '@/device/network';
import { probeApi } from '@/services/health.service';
import { useConnection } from '@/state/connection';
import { queryClient } from '@/state/query-client';

const PROBE_EVERY_MS = 3000;

/** Notices going offline and coming back, and refreshes what is on screen on coming back. */
export function useConnectionWatch(): void {
  const searching = useConnection(({ hasNetwork, apiAnswers }) => hasNetwork && !apiAnswers);

  useEffect(() => watchNetwork((hasNetwork) => useConnection.setState({ hasNetwork })), []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!searching) return undefined;
    const timer = setInterval(() => void probeApi(), PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [searching]);

  useEffect(
    () =>
      useConnection.subscribe((now, before) => {
        const cameBack = (now.hasNetwork && !before.hasNetwork) || (now.apiAnswers && !before.apiAnswers);
        if (cameBack) void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      }),
    [],
  );
}
