import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SosAlertRead, SosPosition } from '../../api/generated/endpoints';
import { RallyMap } from '../../components/map/RallyMap';
import { VehicleMarker } from '../../components/map/VehicleMarker';
import { Card, Divider, ListRow, NumberPlate, Text } from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerTime } from '../../hooks/useServerTime';
import { applyOpacity, lightColors, spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import { formatCoordinates } from '../../utils/formatCoordinates';

const ignorePress = () => undefined;

function SosPositionView({ alert, position }: { alert: SosAlertRead; position: SosPosition }) {
  const { t } = useTranslation('sos');
  const { map } = useAdapters();
  const format = useFormatters();
  const age = format.age(useServerTime(5000) - Date.parse(position.recordedAt));
  const { accuracyM } = position;
  const points = useMemo(
    () => [position, ...alert.nearestVehicles],
    [position, alert.nearestVehicles],
  );
  const vehicles = [...alert.nearestVehicles, { ...alert, ...position }];

  return (
    <>
      <View style={styles.map}>
        <RallyMap initialPoints={points}>
          {accuracyM ? (
            <map.Circle
              center={position}
              radiusM={accuracyM}
              strokeColour={lightColors.danger}
              fillColour={applyOpacity(lightColors.danger, 0.2)}
            />
          ) : null}
          {vehicles.map(({ competitorId, raceNumber, name, categoryColour, lat, lng }) => (
            <VehicleMarker
              key={competitorId}
              {...{ competitorId, raceNumber, name, lat, lng }}
              colour={categoryColour}
              staleMinutes={null}
              isSelected={competitorId === alert.competitorId}
              onPress={ignorePress}
            />
          ))}
        </RallyMap>
      </View>
      <View style={styles.position}>
        <Text variant="title" selectable>
          {formatCoordinates(position)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            age,
            accuracyM
              ? t('position.accuracy', { distance: format.distance(accuracyM / 1000) })
              : null,
          )}
        </Text>
      </View>
    </>
  );
}

export function SosPositionCard({ alert }: { alert: SosAlertRead }) {
  const { t } = useTranslation('sos');

  return (
    <Card isPadded={false}>
      <ListRow
        leading={
          <NumberPlate raceNumber={alert.raceNumber} color={alert.categoryColour} size="large" />
        }
        title={alert.name}
        subtitle={alert.vehicle}
      />
      <Divider />
      {alert.position ? (
        <SosPositionView alert={alert} position={alert.position} />
      ) : (
        <Text color="textSecondary" style={styles.position}>
          {t('position.missing')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 220 },
  position: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
