import { View } from 'react-native';

import { CardSkeletons } from '../../components/media/CardSkeletons';
import { Skeleton } from '../../components/ui';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { hubTabs } from './hubTabs';

export function HubSkeleton() {
  const styles = useStyles();
  return (
    <>
      <View style={styles.tabs}>
        {hubTabs.map(({ key }) => (
          <Skeleton key={key} height={12} style={styles.tab} />
        ))}
      </View>
      <CardSkeletons />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabs: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1 },
}));
