import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/theme';
import { column } from './column';

/** Holds a screen's main action, always in view and above the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(aboveTabBar ? 0 : bottom, space.lg) }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  content: { ...column, gap: space.sm },
});
