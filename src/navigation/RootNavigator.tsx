import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ScreenGuard } from './ScreenGuard';
import { stackScreens } from './stackScreens';
import { TabNavigator } from './TabNavigator';
import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

const SCREEN_OPTIONS = {
  headerShown: false,
  orientation: 'portrait',
  // From iOS 26 a swipe anywhere goes back by default, which competes with maps and the replay slider.
  fullScreenGestureEnabled: false,
} as const;

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        layout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
      />
      {stackScreens.map(([name, { getComponent, access, options }]) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={options}
          layout={({ children }) => <ScreenGuard access={access}>{children}</ScreenGuard>}
        />
      ))}
    </Stack.Navigator>
  );
}
