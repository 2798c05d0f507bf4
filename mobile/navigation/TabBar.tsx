import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { SideRail } from './SideRail';
import { TabButton } from './TabButton';
import { isUnderMore, UNDER_MORE, type TabName } from './tabs';

export type TabCounts = Partial<Record<TabName, number>>;

/** The bottom bar, or on a wide screen the side rail. */
export function TabBar({
  state,
  navigation,
  insets,
  counts,
}: BottomTabBarProps & { counts: TabCounts }): ReactNode {
  const { wide } = useLayout();
  const names = state.routeNames as TabName[];
  const covered = (name: TabName): TabName[] =>
    name === 'OpsMore' && !wide ? [name, ...UNDER_MORE] : [name];

  const tabs = names
    .filter((name) => wide || !isUnderMore(name))
    .map((name) => (
      <TabButton
        key={name}
        name={name}
        onRail={wide}
        active={covered(name).some((tab) => tab === names[state.index])}
        count={covered(name).reduce((sum, tab) => sum + (counts[tab] ?? 0), 0)}
        onPress={() => navigation.navigate(name)}
      />
    ));

  if (wide) return <SideRail>{tabs}</SideRail>;
  return (
    <View
      role="tablist"
      style={[styles.bar, { height: sizes.tabBar + insets.bottom, paddingBottom: insets.bottom }]}
    >
      {tabs}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.tabBar,
  },
});
