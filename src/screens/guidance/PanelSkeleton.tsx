import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';

export function PanelSkeleton() {
  const styles = useStyles();
  return (
    <View aria-busy style={styles.column}>
      <View style={styles.row}>
        <View style={styles.dial} />
        <View style={styles.instrument} />
      </View>
      <View style={styles.row}>
        <View style={styles.instrument} />
        <View style={styles.instrument} />
        <View style={styles.instrument} />
      </View>
      <View style={styles.map} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: { flex: 1, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dial: { width: 104, height: 104, borderRadius: radius.pill, backgroundColor: colors.panelRaised },
  instrument: { flex: 1, height: 68, borderRadius: radius.lg, backgroundColor: colors.panelRaised },
  map: { flex: 1, borderRadius: radius.lg, backgroundColor: colors.panelRaised },
}));
