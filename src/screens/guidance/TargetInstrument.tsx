import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import type { Target } from '../../services/guidance/course';
import type { GuidanceState } from '../../services/guidance/createGuidance';
import {
  applyOpacity,
  createStyles,
  MAX_INSTRUMENT_FONT_SCALE,
  radius,
  spacing,
  useTheme,
} from '../../theme';
import { DirectionArrow } from './DirectionArrow';

const NARROW_SCREEN_WIDTH = 360;

function useTargetName() {
  const { t } = useTranslation('guidance');
  return ({ label }: Target) => {
    if (!label) return t('panel.finish');
    // A name such as "WP 14" or "14" would repeat the number.
    const isNumberOnly = label.name.replace(/^WP\s*/i, '') === String(label.number);
    return t(isNumberOnly ? 'panel.waypointNumber' : 'panel.waypoint', label);
  };
}

/** The arrow and the distance to the next waypoint, or the reason why there are none. */
export function TargetInstrument({
  state,
  hasSignal,
}: {
  state: GuidanceState;
  hasSignal: boolean;
}) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const { colors } = useTheme();
  const format = useFormatters();
  const getTargetName = useTargetName();
  const dialSize = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 84 : 104;
  const { target, toTarget, heading } = state;

  const messageKey = !target ? 'finished' : !hasSignal ? 'searching' : 'masked';
  const messageIcons: Record<typeof messageKey, IconName> = {
    finished: 'flag',
    searching: 'locate-outline',
    masked: 'eye-off-outline',
  };
  const direction = hasSignal ? toTarget : null;
  const distance = direction && format.distanceParts(direction.distanceM / 1000);

  return (
    <View style={styles.row}>
      <View style={[styles.dial, { width: dialSize, height: dialSize }]}>
        {direction ? (
          <DirectionArrow
            size={dialSize * 0.62}
            rotation={direction.bearing - (heading ?? 0)}
            color={colors.action}
          />
        ) : (
          <Icon
            name={messageIcons[messageKey]}
            size={40}
            color={target ? 'panelTextSecondary' : 'action'}
          />
        )}
        {direction && heading === null && (
          <Text
            variant="micro"
            color="panelTextSecondary"
            allowFontScaling={false}
            style={styles.north}
          >
            {t('panel.north')}
          </Text>
        )}
      </View>
      <View accessible style={styles.readout}>
        {target && (
          <Text
            variant="overline"
            color="panelTextSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
          >
            {t('panel.next', { name: getTargetName(target) })}
          </Text>
        )}
        {distance ? (
          <Text variant="instrumentLarge" color="panelText" numberOfLines={1} adjustsFontSizeToFit>
            {distance.value}
            <Text
              variant="title"
              color="panelTextSecondary"
              maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
            >
              {` ${distance.unit}`}
            </Text>
          </Text>
        ) : (
          <View style={styles.message}>
            <Text
              variant="display"
              color="panelText"
              maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
            >
              {t(`panel.${messageKey}.title`)}
            </Text>
            <Text
              variant="caption"
              color="panelTextSecondary"
              maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
            >
              {t(`panel.${messageKey}.message`)}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xs,
  },
  dial: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: applyOpacity(colors.panelText, 0.2),
  },
  north: {
    position: 'absolute',
    top: -8,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.panel,
  },
  readout: { flex: 1 },
  message: { minHeight: 80, justifyContent: 'center' },
}));
