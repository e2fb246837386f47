import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { GuidanceState } from '../../services/guidance/createGuidance';
import { createStyles, MAX_INSTRUMENT_FONT_SCALE, radius, spacing } from '../../theme';
import { formatBearing } from './formatBearing';

interface InstrumentProps {
  label: string;
  quantity: { value: string; unit?: string } | null;
}

function Instrument({ label, quantity }: InstrumentProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View accessible style={styles.instrument}>
      <Text
        variant="overline"
        color="panelTextSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
      >
        {label}
      </Text>
      <Text
        variant={isNarrow ? 'title' : 'instrument'}
        maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
        color="panelText"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {quantity?.value ?? '–'}
        {quantity?.unit && (
          <Text
            variant="micro"
            color="panelTextSecondary"
            maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
          >
            {` ${quantity.unit}`}
          </Text>
        )}
      </Text>
    </View>
  );
}

export function SecondaryInstruments({
  state,
  hasSignal,
}: {
  state: GuidanceState;
  hasSignal: boolean;
}) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const format = useFormatters();
  const { toTarget, reading, remainingM } = state;
  const speedKmh = hasSignal ? (reading?.speedKmh ?? null) : null;

  return (
    <View style={styles.row}>
      <Instrument
        label={t('panel.bearing')}
        quantity={hasSignal && toTarget ? { value: `${formatBearing(toTarget.bearing)}°` } : null}
      />
      <Instrument
        label={t('panel.speed')}
        quantity={speedKmh === null ? null : format.speedParts(speedKmh)}
      />
      <Instrument
        label={t('panel.toFinish')}
        quantity={remainingM === null ? null : format.distanceParts(remainingM / 1000)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  instrument: {
    flex: 1,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: 2,
    borderRadius: radius.lg,
    backgroundColor: colors.panelRaised,
  },
}));
