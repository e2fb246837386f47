import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useSpectatorEventId } from '../screens/race/useSpectatorEventId';
import { ScreenGuard } from './ScreenGuard';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const spectatorEventId = useSpectatorEventId();

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenGuard access={route.name === 'Console' ? 'organizer' : undefined}>
          {children}
        </ScreenGuard>
      )}
    >
      <Tab.Screen
        name="Events"
        getComponent={() => require('../screens/home/HomeScreen').HomeScreen}
      />
      <Tab.Screen
        name="Standings"
        getComponent={() => require('../screens/standings/StandingsScreen').StandingsScreen}
      />
      <Tab.Screen
        name="Console"
        getComponent={() => require('../screens/console/home/ConsoleHomeScreen').ConsoleHomeScreen}
      />
      <Tab.Screen
        name="Race"
        getComponent={() => require('../screens/race/RaceScreen').RaceScreen}
        listeners={({ navigation }) => ({
          tabPress: (event) => {
            if (!spectatorEventId) return;
            event.preventDefault();
            navigation.getParent()?.navigate('EventHub', { eventId: spectatorEventId });
          },
        })}
      />
      <Tab.Screen
        name="Entries"
        getComponent={() => require('../screens/registration/EntriesScreen').EntriesScreen}
      />
      <Tab.Screen
        name="Account"
        getComponent={() => require('../screens/account/AccountScreen').AccountScreen}
      />
    </Tab.Navigator>
  );
}
