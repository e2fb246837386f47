import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WaypointRead } from '../../api/generated/endpoints';
import { FullWidthRow } from '../../components/layout/FullWidthRow';
import { ListRow, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles, radius, spacing } from '../../theme';
import { joinDetails } from '../../utils/format';

export function WaypointRow({
  waypoint,
  onPress,
}: {
  waypoint: WaypointRead;
  onPress: () => void;
}) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const format = useFormatters();
  const { number, name, type, alongM, radiusM } = waypoint;

  return (
    <FullWidthRow>
      <ListRow
        leading={
          <View style={styles.number}>
            <Text variant="captionStrong" color="info">
              {number}
            </Text>
          </View>
        }
        title={name}
        subtitle={joinDetails(
          format.distance(alongM / 1000),
          t('editor.waypoint.radiusValue', { radius: format.shortDistance(radiusM) }),
          type !== 'standard' && t(`waypointTypes.${type}`),
        )}
        onPress={onPress}
      />
    </FullWidthRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.infoTint,
  },
}));
