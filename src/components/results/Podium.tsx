import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import {
  applyOpacity,
  createStyles,
  MAX_INSTRUMENT_FONT_SCALE,
  radius,
  spacing,
  useTheme,
} from '../../theme';
import { NumberPlate, Text, Touchable } from '../ui';
import { getMedalColor } from './table';

const STEP_HEIGHTS = [64, 48, 36];
const DISPLAY_ORDER = [1, 0, 2];

export interface PodiumEntry {
  competitorId: string;
  rank: number;
  raceNumber: number;
  colour: string;
  name: string;
  value: string;
}

interface PodiumProps {
  /** In rank order. Only the first three show. */
  entries: PodiumEntry[];
  onPress: (competitorId: string) => void;
}

export function Podium({ entries, onPress }: PodiumProps) {
  const { t } = useTranslation('results');
  const { colors } = useTheme();
  const format = useFormatters();
  const styles = useStyles();
  if (entries.length < DISPLAY_ORDER.length) return null;

  return (
    <View style={styles.podium}>
      {DISPLAY_ORDER.flatMap((index) => entries[index] ?? []).map((entry) => {
        const medal = getMedalColor(entry.rank) ?? 'text';
        return (
          <Touchable
            key={entry.competitorId}
            accessibilityLabel={t('podium', { ...entry, rank: format.ordinal(entry.rank) })}
            onPress={() => onPress(entry.competitorId)}
            style={styles.column}
          >
            <NumberPlate
              raceNumber={entry.raceNumber}
              color={entry.colour}
              size={entry.rank === 1 ? 'large' : 'medium'}
            />
            <Text
              variant="bodyStrong"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
              style={styles.name}
            >
              {entry.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {entry.value}
            </Text>
            <View
              style={[
                styles.step,
                {
                  minHeight: STEP_HEIGHTS[entry.rank - 1],
                  borderTopColor: colors[medal],
                  backgroundColor: applyOpacity(colors[medal], 0.14),
                },
              ]}
            >
              <Text variant="title" color={medal}>
                {entry.rank}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  column: { flex: 1, alignItems: 'center' },
  name: { marginTop: 6 },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 6,
    borderTopWidth: 3,
    borderTopLeftRadius: radius.sm / 2,
    borderTopRightRadius: radius.sm / 2,
  },
}));
