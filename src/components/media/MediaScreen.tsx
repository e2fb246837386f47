import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../ui';
import { applyOpacity, darkColors, spacing, ThemeProvider } from '../../theme';

const SCRIM = applyOpacity(darkColors.mediaBackground, 0.75);
const NO_SCRIM = applyOpacity(darkColors.mediaBackground, 0);

interface MediaScreenProps {
  children: ReactNode;
  /** Follows the close button. */
  topBar?: ReactNode;
  bottomBar?: ReactNode;
  hasControls?: boolean;
}

/** A black, edge-to-edge screen for a video or a photo, with its controls laid over it. */
export function MediaScreen({ children, topBar, bottomBar, hasControls = true }: MediaScreenProps) {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sidePadding = {
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };
  return (
    <ThemeProvider preference="dark">
      <View style={styles.screen}>
        <StatusBar style="light" hidden={!hasControls} />
        {children}
        {hasControls && (
          <LinearGradient
            colors={[SCRIM, SCRIM, NO_SCRIM]}
            style={[styles.topBar, sidePadding, { paddingTop: insets.top + spacing.sm }]}
          >
            <IconButton
              icon="close"
              label={t('close')}
              variant="overlay"
              onPress={navigation.goBack}
              style={styles.close}
            />
            {topBar}
          </LinearGradient>
        )}
        {hasControls && bottomBar ? (
          <LinearGradient
            colors={[NO_SCRIM, SCRIM, SCRIM]}
            locations={[0, 0.25, 1]}
            style={[styles.bottomBar, sidePadding, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {bottomBar}
          </LinearGradient>
        ) : null}
      </View>
    </ThemeProvider>
  );
}

const bar = { position: 'absolute', left: 0, right: 0, gap: spacing.sm } as const;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.mediaBackground },
  topBar: { ...bar, top: 0, flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.xl },
  bottomBar: { ...bar, bottom: 0, paddingTop: spacing.xxxl },
  close: { marginLeft: -spacing.sm },
});
