import { StyleSheet, View } from 'react-native';

import { useTableStyles } from '../../components/results/table';
import { Skeleton, SkeletonList } from '../../components/ui';
import { radius, spacing } from '../../theme';

const CHIP_WIDTHS = [72, 80, 72];
const STEP_HEIGHTS = [104, 140, 88];

export function StandingsSkeleton() {
  const tableStyles = useTableStyles();
  return (
    <View style={styles.container}>
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={34} borderRadius={radius.pill} />
        ))}
      </View>
      <View style={tableStyles.panel}>
        <Skeleton width="35%" height={19} style={styles.title} />
        <View style={styles.podium}>
          {STEP_HEIGHTS.map((height) => (
            <Skeleton key={height} height={height} style={styles.step} />
          ))}
        </View>
        <SkeletonList />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  title: { margin: spacing.lg },
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  step: { flex: 1 },
});
