import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { OfflineScope } from '../feedback/OfflineScope';
import { Footer } from './Footer';
import { ScrollContent, type ScrollContentProps } from './ScrollContent';
import { HasFooterContext } from './useBottomInset';

interface ScreenProps extends ScrollContentProps {
  header?: ReactNode;
  footer?: ReactNode;
  isScrollable?: boolean;
  hasOfflineBanner?: boolean;
  /** Replaces the Offline banner's text. */
  offlineMessage?: string;
}

export function Screen({
  header,
  footer,
  isScrollable,
  hasOfflineBanner = true,
  offlineMessage,
  ...content
}: ScreenProps) {
  const styles = useStyles();
  const body = isScrollable ? (
    <ScrollContent {...content} />
  ) : (
    <View style={[styles.body, content.contentStyle]}>{content.children}</View>
  );
  return (
    <View style={styles.screen}>
      {header}
      <HasFooterContext value={Boolean(footer)}>
        {hasOfflineBanner ? <OfflineScope message={offlineMessage}>{body}</OfflineScope> : body}
      </HasFooterContext>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
