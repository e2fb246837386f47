import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Under reduced motion, `withTiming` jumps to its end. */
const SLIDE_TIMING = { duration: 400 };

interface SlidingRowProps {
  rowId: string;
  index: number;
  /** Returns the y coordinate of the list's cell at `index`, if that cell exists. */
  getCellOffset: (index: number) => number | undefined;
  children: ReactNode;
}

/**
 * Slides a row from its previous index to its new one. A layout animation cannot do this, because
 * FlashList also moves a cell when it recycles it for another row.
 */
export function SlidingRow({ rowId, index, getCellOffset, children }: SlidingRowProps) {
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const previousRef = useRef({ rowId, index });

  const slideFrom = useEffectEvent((previousIndex: number) => {
    const [previousY, y] = [getCellOffset(previousIndex), getCellOffset(index)];
    if (previousY === undefined || y === undefined) return;
    offset.set(previousY - y);
    offset.set(withTiming(0, SLIDE_TIMING));
  });

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { rowId, index };
    if (previous.rowId !== rowId) offset.set(0);
    else if (previous.index !== index) slideFrom(previous.index);
  }, [rowId, index, offset]);

  return <Animated.View style={slideStyle}>{children}</Animated.View>;
}
