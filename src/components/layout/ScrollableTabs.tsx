import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Text, Touchable } from '../ui';

interface ScrollableTabsProps<Key> {
  tabs: readonly { key: Key; label: string }[];
  activeKey: Key;
  onChange: (key: Key) => void;
}

export function ScrollableTabs<Key extends string>({
  tabs,
  activeKey,
  onChange,
}: ScrollableTabsProps<Key>) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [tabCenters, setTabCenters] = useState<Partial<Record<Key, number>>>({});
  const activeCenter = tabCenters[activeKey] ?? 0;

  useEffect(() => {
    const x = Math.max(0, activeCenter - width / 2);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [activeCenter, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      accessibilityRole="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.content}
    >
      {tabs.map(({ key, label }) => (
        <Touchable
          key={key}
          haptic="selection"
          accessibilityRole="tab"
          aria-selected={key === activeKey}
          onPress={() => onChange(key)}
          onLayout={({ nativeEvent: { layout } }) =>
            setTabCenters((centers) => ({ ...centers, [key]: layout.x + layout.width / 2 }))
          }
          style={styles.tab}
        >
          <Text variant="captionStrong" color={key === activeKey ? 'text' : 'textSecondary'}>
            {label}
          </Text>
          {key === activeKey && <View style={styles.indicator} />}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabs: { flexGrow: 0 },
  content: { flexGrow: 1, paddingHorizontal: spacing.xs },
  // The hub's seven tabs fit a 390-point phone, so that the last one can be found.
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 7,
  },
  indicator: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.action,
  },
}));
