import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '../ui';
import { spacing } from '../../theme';

/** The loading state of a list of cards with a picture above two lines of text. */
export function CardSkeletons() {
  const { t } = useTranslation('ui');
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('loading')}
      style={styles.list}
    >
      {[0, 1, 2].map((index) => (
        <Card key={index} isPadded={false}>
          <Skeleton height={180} borderRadius={0} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="40%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
  lines: { gap: spacing.sm, padding: spacing.lg },
});
