import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useBottomInset } from '../../components/layout';
import { SheetHandle, useSheetDrag } from '../../components/ui';
import { createStyles, shadows, spacing } from '../../theme';

interface DraggableSheetProps {
  /** False while another tab covers the sheet, which then leaves the back button alone. */
  isActive: boolean;
  onHeightChange: (height: number) => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that leaves the map usable. A drag downwards or Android's back button closes it. */
export function DraggableSheet({
  isActive,
  onHeightChange,
  onClose,
  children,
}: DraggableSheetProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.lg;
  const { dragGesture, slideStyle } = useSheetDrag(onClose);

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [isActive, onClose]),
  );

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        style={[styles.sheet, { paddingBottom }, slideStyle]}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        onAccessibilityEscape={onClose}
      >
        <SheetHandle />
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
}));
