import { type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '../components/ui';
import { useIsOrganizer } from '../hooks/useIsOrganizer';
import { createStyles, spacing } from '../theme';
import { RaceTabButton } from './RaceTabButton';
import type { TabParamList } from './types';

type TabName = keyof TabParamList;

const ICON_SIZE = 24;
// Five labels share the width of a 320-point screen.
const MAX_LABEL_SCALE = 1.2;

const tabIcons: Record<Exclude<TabName, 'Race'>, { active: IconName; inactive: IconName }> = {
  Events: { active: 'flag', inactive: 'flag-outline' },
  Standings: { active: 'trophy', inactive: 'trophy-outline' },
  Entries: { active: 'document-text', inactive: 'document-text-outline' },
  Console: { active: 'grid', inactive: 'grid-outline' },
  Account: { active: 'person', inactive: 'person-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fourthTab = useIsOrganizer() ? 'Console' : 'Entries';
  const tabNames: TabName[] = ['Events', 'Standings', 'Race', fourthTab, 'Account'];

  function renderTab(name: TabName) {
    const route = state.routes.find((candidate) => candidate.name === name);
    if (!route) return null;
    const isSelected = route === state.routes[state.index];
    const color = isSelected ? 'text' : 'textSecondary';

    const selectTab = () => {
      // Lists subscribe to tabPress to scroll to the top.
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(name);
    };

    return (
      <Touchable
        key={name}
        accessibilityRole="tab"
        accessibilityLabel={t(`tabs.${name}`)}
        aria-selected={isSelected}
        haptic="selection"
        onPress={selectTab}
        style={styles.tab}
      >
        {name === 'Race' ? (
          <RaceTabButton />
        ) : (
          <Icon
            name={tabIcons[name][isSelected ? 'active' : 'inactive']}
            size={ICON_SIZE}
            color={color}
          />
        )}
        <Text
          variant="micro"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {t(`tabs.${name}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      accessibilityRole="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {tabNames.map(renderTab)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
}));
