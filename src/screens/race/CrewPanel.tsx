import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Race } from '../../api/generated/endpoints';
import { Icon, type IconName, NumberPlate, Text } from '../../components/ui';
import { type ColorName, createStyles, radius, spacing, ThemeProvider } from '../../theme';

interface CrewPanelProps {
  race: Race | undefined;
  icon: IconName;
  iconColor: ColorName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The dark instrument card at the top of the Race tab, the same in both themes. */
export function CrewPanel({ race, icon, iconColor, title, message, children }: CrewPanelProps) {
  const styles = useStyles();

  return (
    <View style={styles.panel}>
      <ThemeProvider preference="dark">
        {race && (
          <View style={styles.row}>
            <NumberPlate raceNumber={race.raceNumber} color={race.categoryColour} size="large" />
            <View style={styles.grow}>
              <Text variant="subheading" color="panelText" numberOfLines={2}>
                {race.competitorName}
              </Text>
              <Text variant="caption" color="panelTextSecondary" numberOfLines={1}>
                {race.categoryName}
              </Text>
            </View>
          </View>
        )}
        <View aria-live="polite" style={styles.status}>
          <View style={styles.titleRow}>
            <Icon name={icon} size={24} color={iconColor} />
            <Text variant="title" color="panelText" accessibilityRole="header" style={styles.grow}>
              {title}
            </Text>
          </View>
          <Text color="panelTextSecondary">{message}</Text>
        </View>
        {children}
      </ThemeProvider>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.panelRaised,
    borderRadius: radius.lg,
    backgroundColor: colors.panel,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
}));
