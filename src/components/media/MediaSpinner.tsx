import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { darkColors } from '../../theme';

/** Fills a `MediaScreen` while its content loads. */
export function MediaSpinner() {
  const { t } = useTranslation('ui');
  return (
    <ActivityIndicator
      accessibilityLabel={t('loading')}
      size="large"
      color={darkColors.onMedia}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
