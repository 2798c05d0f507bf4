import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/BrandMark';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/Text';
import { colors, sizes, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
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

  if (!wide) {
    return (
      <View
        role="tablist"
        style={[styles.bar, { height: sizes.tabBar + insets.bottom, paddingBottom: insets.bottom }]}
      >
        {tabs}
      </View>
    );
  }
  return (
    <ScrollView style={styles.rail} contentContainerStyle={{ padding: space.md, paddingTop: insets.top }}>
      <Row gap={space.md} style={styles.brand}>
        <BrandMark size={36} />
        <Text variant="amount" color={colors.navy}>
          Relevo
        </Text>
      </Row>
      <View role="tablist" aria-orientation="vertical" style={styles.railTabs}>
        {tabs}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.tabBar,
  },
  rail: {
    flexGrow: 0,
    flexShrink: 0,
    width: sizes.rail,
    borderRightWidth: 1,
    borderRightColor: colors.lineStrong,
    backgroundColor: colors.tabBar,
  },
  brand: { height: sizes.tabBar, marginBottom: space.sm, paddingHorizontal: space.sm },
  railTabs: { gap: space.xs },
});
