import { useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ENTRY_OFFSET = 80;
/** Under reduced motion, `withTiming` jumps to its end and still calls its callback. */
const SLIDE_TIMING = { duration: 200 };
/** A shorter movement stays a tap on the sheet's buttons. */
const MIN_DRAG_DISTANCE = 10;
const CLOSING_DISTANCE = 80;
const CLOSING_VELOCITY = 800;

/** Slides a sheet in, and out after a drag downwards. `onClose` must unmount the sheet. */
export function useSheetDrag(onClose: () => void, { canClose = true } = {}) {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('sheet-drag')
        .activeOffsetY(MIN_DRAG_DISTANCE)
        .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
        .onEnd(({ translationY, velocityY }, isCompleted) => {
          const isClosing = translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY;
          if (canClose && isCompleted && isClosing) {
            offset.set(withTiming(height, SLIDE_TIMING, () => scheduleOnRN(onClose)));
          } else {
            offset.set(withTiming(0, SLIDE_TIMING));
          }
        }),
    [offset, height, canClose, onClose],
  );

  return { dragGesture, slideStyle };
}
