import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/ui';
import { radius, spacing } from '../../theme';

export function ResultCardSkeletons() {
  return [80, 160, 220].map((height) => (
    <Skeleton key={height} height={height} borderRadius={radius.lg} />
  ));
}

export function ProfileSkeleton() {
  const { t } = useTranslation('ui');
  return (
    <>
      <View
        accessible
        accessibilityRole="progressbar"
        accessibilityLabel={t('loading')}
        style={styles.hero}
      >
        <Skeleton width={82} height={82} borderRadius={radius.pill} />
        <View style={styles.lines}>
          <Skeleton width={42} height={28} />
          <Skeleton width="75%" height={22} />
          <Skeleton width="55%" height={14} />
        </View>
      </View>
      <ResultCardSkeletons />
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    height: 172,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingBottom: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
});
