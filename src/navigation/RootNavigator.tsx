import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ScreenGuard } from './ScreenGuard';
import { stackScreens } from './stackScreens';
import { TabNavigator } from './TabNavigator';
import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, orientation: 'portrait' }}>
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
