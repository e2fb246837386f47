import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../theme';

interface RefresherProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  /** The spinner shows until the returned promise settles, so background refetches stay silent. */
  onRefresh: () => unknown;
}

/** The themed pull-to-refresh control. Android passes the scroll view in through `props`. */
export function Refresher({ onRefresh, ...props }: RefresherProps) {
  const { colors } = useTheme();
  const [isPending, setIsPending] = useState(false);

  async function runRefresh() {
    setIsPending(true);
    try {
      await onRefresh();
    } finally {
      setIsPending(false);
    }
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isPending}
      onRefresh={() => void runRefresh()}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
