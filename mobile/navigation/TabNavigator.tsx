import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import type { ScreenSet } from './StackNavigator';
import { TabBar, type TabCounts } from './TabBar';

const Tab = createBottomTabNavigator();

// In a browser a tab that was left stays in the page, where the keyboard would still reach its controls.
const OUT_OF_REACH = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.scene, !useIsFocused() && OUT_OF_REACH]}>{children}</View>;
}

export function TabNavigator({
  screens,
  counts = {},
}: {
  screens: ScreenSet;
  counts?: TabCounts;
}): ReactNode {
  const { wide } = useLayout();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} counts={counts} />}
    >
      {Object.entries(screens).map(([name, screen]) => (
        <Tab.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
