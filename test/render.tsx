import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, configure, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import type { Adapters } from '../src/adapters/types';
import { baseApi } from '../src/api/baseApi';
import { AppProviders } from '../src/AppProviders';
import { AppFrame } from '../src/navigation/AppFrame';
import { AppNavigation } from '../src/navigation/AppNavigation';
import type { RootParamList } from '../src/navigation/types';
import { getServices } from '../src/services/getServices';
import type { User } from '../src/services/session/credentials';
import { type AppStore, createStore } from '../src/store/createStore';
import { buildCredentials } from './buildUser';
import { createFakeAdapters, type FakeAdapters } from './createFakeAdapters';
import type { FakeResponses } from './FakeApi';

// The default of 1 s is too short for a debounced refetch on a busy machine.
configure({ asyncUtilTimeout: 5000 });

export interface RenderOptions {
  /** Signed out by default. */
  user?: User;
  responses?: FakeResponses;
  adapters?: Partial<Adapters>;
  isOnline?: boolean;
  /** Puts the tabs under the route, for a screen that goes back during the test. */
  canGoBack?: boolean;
}

const Stack = createNativeStackNavigator();
const stores: AppStore[] = [];

// RTK Query keeps a timer for every cached response.
afterEach(() => {
  stores.splice(0).forEach((store) => store.dispatch(baseApi.util.resetApiState()));
});

async function renderApp(content: ReactElement, options: RenderOptions) {
  const { user, responses, isOnline = true } = options;
  const fakes = createFakeAdapters();
  const adapters = { ...fakes, ...options.adapters } as FakeAdapters;
  const { api, socket } = adapters;
  fakes.network.setOnline(isOnline);
  Object.entries({ ...(user && { 'GET /me': user }), ...responses }).forEach(([route, response]) =>
    api.setResponse(route, response),
  );

  const services = getServices(adapters);
  if (user) await services.session.signIn(buildCredentials({ user }));
  const store = createStore(adapters);
  stores.push(store);

  const view = render(
    <AppProviders adapters={adapters} store={store}>
      {content}
    </AppProviders>,
  );
  // AppProviders renders nothing until it has read the storage.
  await act(async () => {});
  return { api, socket, adapters, store, services, unmount: view.unmount };
}

/** Renders `element` as the only screen of a navigator, on fake adapters and a fake server. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  return renderApp(
    <NavigationContainer>
      <AppFrame>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </AppFrame>
    </NavigationContainer>,
    options,
  );
}

/** Renders the app's own navigator, as when a link to `url` starts the app. */
export function renderLink(url: string, options: RenderOptions = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);
  return renderApp(<AppNavigation />, options);
}

/** Renders the app's own navigator, opened at the route `name`. */
export function renderRoute<Name extends keyof RootParamList>(
  name: Name,
  params: RootParamList[Name],
  options: RenderOptions = {},
) {
  const routes = [...(options.canGoBack ? [{ name: 'Tabs' }] : []), { name, params }];
  return renderApp(<AppNavigation initialState={{ routes }} />, options);
}
