import { useFonts } from 'expo-font';
import { preventAutoHideAsync as keepSplashScreen } from 'expo-splash-screen';
import { useState } from 'react';

import type { Adapters } from './adapters/types';
import { AppProviders } from './AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import { createStore } from './store/createStore';
import { fontAssets } from './theme';

void keepSplashScreen();

export function App({ adapters }: { adapters: Adapters }) {
  const [store] = useState(() => createStore(adapters));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <AppProviders adapters={adapters} store={store}>
      {/* The system font is better than a splash screen that never closes. */}
      {(areFontsLoaded || fontError) && <AppNavigation />}
    </AppProviders>
  );
}
