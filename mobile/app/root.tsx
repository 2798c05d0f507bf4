import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from '@/components/layout/GestureRoot';
import { ToastHost } from '@/components/overlay/ToastHost';
import { CrashGuard } from '@/components/states/CrashGuard';
import { colors } from '@/constants/theme';
import type { PushGateway } from '@/device/push-gateway';
import { useAccountSync } from '@/hooks/useAccountSync';
import { useBookingRecovery } from '@/hooks/useBookShift';
import { useConnectionWatch } from '@/hooks/useConnectionWatch';
import { useKeyboardSupport } from '@/hooks/useKeyboardSupport';
import { useLiveSignals } from '@/hooks/useLiveSignals';
import { usePush } from '@/hooks/usePush';
import { useText } from '@/hooks/useText';
import { Navigation } from '@/navigation/Navigation';
import { pointClientAt } from '@/services/client';
import { queryClient } from '@/state/query-client';
import { keepSavingAnswers, restoreAnswers } from '@/state/saved-answers';
import { useSession } from '@/state/session';

interface Props {
  apiUrl: string;
  pushGateway?: PushGateway;
}

/** What runs for as long as someone is signed in. */
function SessionWork({ token, pushGateway }: { token: string; pushGateway?: PushGateway }): ReactNode {
  useAccountSync();
  useBookingRecovery();
  useLiveSignals(token);
  usePush(pushGateway);
  useEffect(() => keepSavingAnswers(), []);
  return null;
}

export function Root({ apiUrl, pushGateway }: Props): ReactNode {
  // Once, and before any screen's first query.
  useState(() => {
    pointClientAt(apiUrl);
    restoreAnswers();
  });
  const token = useSession((session) => session.token);
  const { locale } = useText();
  const [fontsLoaded, fontError] = useFonts({ Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold });
  useConnectionWatch();
  useKeyboardSupport();
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [locale]);

  // A browser swaps a font in when it arrives. A phone would keep text laid out in the wrong one.
  if (!fontsLoaded && !fontError && Platform.OS !== 'web') return null;
  return (
    <GestureRoot role="main" style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <QueryClientProvider client={queryClient}>
          <CrashGuard>
            {token && <SessionWork token={token} pushGateway={pushGateway} />}
            <Navigation />
            <ToastHost />
          </CrashGuard>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
