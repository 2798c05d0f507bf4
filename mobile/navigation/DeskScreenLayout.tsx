import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { useWaitingCounts } from '@/hooks/useWaitingCounts';
import { DESK_TABS, type DESK_SCREENS } from './desk-screens';
import { SideRail } from './SideRail';
import type { TabCounts } from './TabBar';
import { TabButton } from './TabButton';

type DeskTab = keyof typeof DESK_TABS;

const TAB_NAMES = Object.keys(DESK_TABS) as DeskTab[];

const TAB_BY_SCREEN: Partial<Record<string, DeskTab>> = {
  OpsShift: 'OpsShifts',
  OpsPostShift: 'OpsShifts',
  OpsSite: 'OpsSites',
  OpsVerification: 'OpsVerify',
  OpsTimesheet: 'OpsTimesheets',
  OpsAttendance: 'OpsToday',
  OpsPayout: 'OpsPayouts',
  OpsPayoutBatch: 'OpsPayouts',
  OpsReview: 'OpsReviews',
  OpsWorker: 'OpsWorkers',
} satisfies Record<keyof typeof DESK_SCREENS, DeskTab>;

function DeskRail({ activeTab }: { activeTab: DeskTab }): ReactNode {
  const navigation = useNavigation();
  const counts: TabCounts = useWaitingCounts();
  return (
    <SideRail>
      {TAB_NAMES.map((name) => (
        <TabButton
          key={name}
          onRail
          name={name}
          active={name === activeTab}
          count={counts[name] ?? 0}
          onPress={() => navigation.navigate('Desk', { screen: name }, { pop: true })}
        />
      ))}
    </SideRail>
  );
}

/** Keeps the side rail visible on a wide screen while a stack screen covers the tab navigator. */
export function DeskScreenLayout({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}): ReactNode {
  const { wide } = useLayout();
  const activeTab = TAB_BY_SCREEN[routeName];
  return (
    <View style={styles.container}>
      {wide && activeTab && <DeskRail activeTab={activeTab} />}
      <View style={styles.screen}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, flexDirection: 'row' }, screen: { flex: 1 } });
