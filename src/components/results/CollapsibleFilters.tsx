import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const COLLAPSE_OFFSET = 80;
// A shorter list would fit once the filters collapse, scroll back to the top and expand them again.
const MIN_SCROLL_RANGE = 300;
const ANIMATION = { duration: 180 };

/** Receives whether the list below the filters has left its top. */
export const ListScrolledContext = createContext<((isScrolled: boolean) => void) | null>(null);

/** Returns the `onScroll` handler through which a list reports to `ListScrolledContext`. */
export function useScrollReport() {
  const setIsScrolled = use(ListScrolledContext);
  useEffect(() => () => setIsScrolled?.(false), [setIsScrolled]);

  return ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const scrollRange = contentSize.height - layoutMeasurement.height;
    if (contentOffset.y <= 0) setIsScrolled?.(false);
    else if (contentOffset.y > COLLAPSE_OFFSET && scrollRange > MIN_SCROLL_RANGE) {
      setIsScrolled?.(true);
    }
  };
}

interface CollapsibleFiltersProps {
  isCollapsed: boolean;
  children: ReactNode;
}

/** Slides its children away, which leaves a small phone room for the rows and the keyboard. */
export function CollapsibleFilters({ isCollapsed, children }: CollapsibleFiltersProps) {
  const [height, setHeight] = useState(0);
  const slideStyle = useAnimatedStyle(
    () => ({ marginTop: withTiming(isCollapsed ? -height : 0, ANIMATION) }),
    [isCollapsed, height],
  );
  return (
    <View aria-hidden={isCollapsed} style={styles.viewport}>
      <Animated.View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={slideStyle}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
