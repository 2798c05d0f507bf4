import type { ReactNode } from 'react';
import { DataUseScreen } from '@/app/data-use';
import { DeletionScreen } from '@/app/deletion';
import { useWaitingCounts } from '@/hooks/useWaitingCounts';
import { DESK_SCREENS, DESK_TABS } from './desk-screens';
import { DeskScreenLayout } from './DeskScreenLayout';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

function DeskTabs(): ReactNode {
  return <TabNavigator screens={DESK_TABS} counts={useWaitingCounts()} />;
}

export default function DeskStack(): ReactNode {
  return (
    <StackNavigator
      screens={{ Desk: DeskTabs, ...DESK_SCREENS, DataUse: DataUseScreen, Deletion: DeletionScreen }}
      screenLayout={({ route, children }) => (
        <DeskScreenLayout routeName={route.name}>{children}</DeskScreenLayout>
      )}
    />
  );
}
