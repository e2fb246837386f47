import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '../../theme';
import { useBottomInset } from './useBottomInset';

/** A row of buttons pinned above the home bar. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.md;
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
