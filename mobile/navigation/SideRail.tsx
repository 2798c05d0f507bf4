import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '@/components/BrandMark';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/Text';
import { colors, sizes, space } from '@/constants/theme';

/** `children` are the tab buttons. */
export function SideRail({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <ScrollView style={styles.rail} contentContainerStyle={{ padding: space.md, paddingTop: top }}>
      <Row gap={space.md} style={styles.brand}>
        <BrandMark size={36} />
        <Text variant="amount" color={colors.navy}>
          Relevo
        </Text>
      </Row>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: {
    flexGrow: 0,
    flexShrink: 0,
    width: sizes.rail,
    borderRightWidth: 1,
    borderRightColor: colors.lineStrong,
    backgroundColor: colors.tabBar,
  },
  brand: { height: sizes.tabBar, marginBottom: space.sm, paddingHorizontal: space.sm },
  tabs: { gap: space.xs },
});
