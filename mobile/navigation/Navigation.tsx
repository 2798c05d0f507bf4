import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { lazy, Suspense, useEffect, useMemo, useState, type ReactNode } from 'react';
import { CodeScreen } from '@/app/code';
import { DataUseScreen } from '@/app/data-use';
import { DeletionScreen } from '@/app/deletion';
import { ProfileSetupScreen } from '@/app/profile-setup';
import { WelcomeScreen } from '@/app/welcome';
import { Body } from '@/components/layout/Body';
import { useSwipeModule } from '@/components/my-shifts/LazySwipeToCancel';
import { Skeleton } from '@/components/states/Skeleton';
import { colors } from '@/constants/theme';
import { currentStage, useStage, type Stage } from '@/hooks/useStage';
import { usePendingLinks } from '@/state/pending-links';
import { linkingFor, navigationRef, openLink, workerPathOf } from './links';
import { StackNavigator, type ScreenSet } from './StackNavigator';
import { TabNavigator } from './TabNavigator';
import { WORKER_SCREENS, WORKER_TABS } from './worker-screens';

const DeskStack = lazy(() => import('./DeskStack'));

function WorkerTabs(): ReactNode {
  // Preloaded, because the cards of My shifts remount if the module arrives after them.
  useSwipeModule();
  return <TabNavigator screens={WORKER_TABS} />;
}

/** A function, so that inline requires evaluate only the screen modules of `stage`. */
function getScreens(stage: Exclude<Stage, 'desk'>): ScreenSet {
  switch (stage) {
    case 'signedOut':
      return { Welcome: WelcomeScreen, Code: CodeScreen, DataUse: DataUseScreen };
    case 'setup':
      return { ProfileSetup: ProfileSetupScreen, DataUse: DataUseScreen, Deletion: DeletionScreen };
    case 'worker':
      return { Tabs: WorkerTabs, ...WORKER_SCREENS, DataUse: DataUseScreen };
  }
}

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.navy, background: colors.page },
};

function holdUntilSignedIn(url: string | null): void {
  const path = url && workerPathOf(url);
  if (path && ['signedOut', 'setup'].includes(currentStage())) usePendingLinks.setState({ paths: [path] });
}

function openHeldLinks(): void {
  const { paths } = usePendingLinks.getState();
  if (currentStage() !== 'worker' || paths.length === 0) return;
  usePendingLinks.setState({ paths: [] });
  paths.forEach(openLink);
}

export function Navigation(): ReactNode {
  const stage = useStage();
  const [launch, setLaunch] = useState<typeof stage | null>(stage);
  if (launch && launch !== stage) setLaunch(null);
  // The address that launched the app is for the first stage only, not for whoever signs in later.
  const linking = useMemo(
    () => ({ ...linkingFor(stage), ...(!launch && { getInitialURL: () => null }) }),
    [stage, launch],
  );

  // Read during the first render: in a browser, NavigationContainer's effects overwrite the URL.
  const [launchUrl] = useState(getLinkingURL);
  useEffect(() => {
    holdUntilSignedIn(launchUrl);
    const subscription = addEventListener('url', ({ url }) => holdUntilSignedIn(url));
    return () => subscription.remove();
  }, [launchUrl]);

  return (
    <Suspense
      fallback={
        <Body>
          <Skeleton />
        </Body>
      }
    >
      <NavigationContainer
        key={stage}
        ref={navigationRef}
        theme={THEME}
        linking={linking}
        documentTitle={{ enabled: false }}
        onReady={openHeldLinks}
      >
        {stage === 'desk' ? <DeskStack /> : <StackNavigator screens={getScreens(stage)} />}
      </NavigationContainer>
    </Suspense>
  );
}
