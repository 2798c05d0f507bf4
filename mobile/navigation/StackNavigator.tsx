import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ComponentType, ReactNode } from 'react';

/** Screens by route name. The first is where the navigator starts. */
export type ScreenSet = Record<string, (props: never) => ReactNode>;

const Stack = createNativeStackNavigator();

interface Props extends Pick<ComponentProps<typeof Stack.Navigator>, 'screenLayout'> {
  screens: ScreenSet;
}

export function StackNavigator({ screens, screenLayout }: Props): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
      {Object.entries(screens).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
