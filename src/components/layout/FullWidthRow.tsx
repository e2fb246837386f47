import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';

/** The background and divider of a row in a virtualized list, where a `ListGroup` cannot be used. */
export function FullWidthRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
}));
