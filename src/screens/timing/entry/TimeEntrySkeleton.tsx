import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../../components/layout';
import { Skeleton } from '../../../components/ui';
import { radius, spacing } from '../../../theme';

export function TimeEntrySkeleton() {
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.screen, { paddingBottom: bottomInset + spacing.sm }]}>
      <View style={styles.display}>
        <Skeleton height={68} borderRadius={radius.md} />
        <Skeleton width={200} height={14} />
        <Skeleton height={28} />
      </View>
      <Skeleton height={300} borderRadius={radius.md} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', padding: spacing.lg },
  display: { gap: spacing.xl },
});
