import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useMemo } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useBottomInset } from '../../components/layout';
import { createStyles, radius, shadows, spacing } from '../../theme';

const ENTRY_OFFSET = 80;
const SLIDE_TIMING = { duration: 200 };
/** A shorter movement stays a tap on the sheet's buttons. */
const MIN_DRAG_DISTANCE = 10;
const CLOSING_DISTANCE = 80;
const CLOSING_VELOCITY = 800;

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
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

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

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('sheet-drag')
        .activeOffsetY(MIN_DRAG_DISTANCE)
        .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
        .onEnd(({ translationY, velocityY }) => {
          if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY)
            scheduleOnRN(onClose);
          else offset.set(withTiming(0, SLIDE_TIMING));
        }),
    [offset, onClose],
  );

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        style={[styles.sheet, { paddingBottom }, slideStyle]}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        onAccessibilityEscape={onClose}
      >
        <View style={styles.handle} />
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
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
}));
