import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import type { Adapters } from './adapters/types';
import { AdaptersContext } from './hooks/useAdapters';
import { useLanguageSync } from './hooks/useLanguageSync';
import { useSettings } from './hooks/useSettings';
import { useUserSync } from './hooks/useUserSync';
import { i18n } from './i18n/i18n';
import type { AppStore } from './store/createStore';
import { restoreState } from './store/restoreState';
import { syncStore } from './store/sync/syncStore';
import { ThemeProvider } from './theme';

interface AppProvidersProps {
  adapters: Adapters;
  store: AppStore;
  children: ReactNode;
}

function UserProviders({ children }: { children: ReactNode }) {
  const { theme } = useSettings();
  useLanguageSync();
  useUserSync();

  return <ThemeProvider preference={theme}>{children}</ThemeProvider>;
}

/** Renders `children` once the persisted state and the session have been read. */
export function AppProviders({ adapters, store, children }: AppProvidersProps) {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const disconnectStore = syncStore(store, adapters);
    void restoreState(store, adapters).then(() => setIsRestored(true));
    return disconnectStore;
  }, [store, adapters]);

  if (!isRestored) return null;

  return (
    <AdaptersContext value={adapters}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <UserProviders>{children}</UserProviders>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </AdaptersContext>
  );
}
