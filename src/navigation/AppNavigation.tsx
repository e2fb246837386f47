import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../hooks/useAdapters';
import { useTheme } from '../theme';
import { AppFrame } from './AppFrame';
import { createLinking } from './linking';
import { RootNavigator } from './RootNavigator';

export function AppNavigation({ initialState }: { initialState?: InitialState }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { apiUrl } = useAdapters();
  const linking = useMemo(() => createLinking(apiUrl), [apiUrl]);

  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { background, card, text, border } = colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, background, card, text, border } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={hideSplashScreen}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <AppFrame>
        <RootNavigator />
      </AppFrame>
    </NavigationContainer>
  );
}
