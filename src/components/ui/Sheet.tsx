import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../../theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetHandle } from './SheetHandle';
import { Text } from './Text';
import { useSheetDrag } from './useSheetDrag';

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  /** When false, the sheet is tall and `children` bring their own list. */
  isScrollable?: boolean;
  /** When true, a drag or a tap on the backdrop leaves the sheet open: both can be accidents. */
  hasUnsavedInput?: boolean;
}

export function Sheet({ visible, ...props }: SheetProps) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  children,
  footer,
  isScrollable = true,
  hasUnsavedInput = false,
}: Omit<SheetProps, 'visible'>) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dragGesture, slideStyle } = useSheetDrag(onClose, { canClose: !hasUnsavedInput });

  return (
    <Overlay alignment="flex-end" onDismiss={onClose} hasUnsavedInput={hasUnsavedInput}>
      <Animated.View
        style={[
          styles.sheet,
          { marginTop: insets.top + spacing.xxxl, paddingBottom: insets.bottom },
          !isScrollable && styles.tall,
          slideStyle,
        ]}
      >
        {/* Only the header drags, because the content can scroll or hold a picker wheel. */}
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.dragArea}>
            <SheetHandle />
            <View style={styles.header}>
              <Text variant="heading" accessibilityRole="header" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  dragArea: { paddingVertical: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
}));
