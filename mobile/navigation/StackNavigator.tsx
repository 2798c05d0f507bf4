import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

/** Screens by route name. The first is where the navigator starts. */
export type ScreenSet = Record<string, (props: never) => ReactNode>;

const Stack = createNativeStackNavigator();

export function StackNavigator({ screens }: { screens: ScreenSet }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
