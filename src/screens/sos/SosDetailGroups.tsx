import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SosAlertRead } from '../../api/generated/endpoints';
import { useBloodTypeLabel } from '../../components/registration/entryFacts';
import { startCall } from '../../components/sos/phoneLinks';
import { ListGroup, ListRow, NumberPlate, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerTime } from '../../hooks/useServerTime';

interface GroupProps {
  alert: SosAlertRead;
}

export function MedicalGroup({ alert: { medical } }: GroupProps) {
  const { t } = useTranslation('sos');
  const getBloodTypeLabel = useBloodTypeLabel();

  return (
    <ListGroup title={t('alert.medical')}>
      {medical ? (
        <ListRow
          icon="water"
          tone="danger"
          title={t('alert.bloodType')}
          trailing={<Text variant="title">{getBloodTypeLabel(medical.bloodType)}</Text>}
        />
      ) : (
        <ListRow icon="help" tone="neutral" title={t('alert.noMedicalDetails')} />
      )}
      {medical && (
        <ListRow
          icon="call"
          title={medical.emergencyName}
          subtitle={t('alert.emergencyContact', { phoneNumber: medical.emergencyPhone })}
          onPress={() => startCall(medical.emergencyPhone)}
        />
      )}
    </ListGroup>
  );
}

export function NearestVehiclesGroup({ alert: { eventId, nearestVehicles } }: GroupProps) {
  const { t } = useTranslation('sos');
  const format = useFormatters();
  const navigation = useNavigation();
  const nowMs = useServerTime(5000);

  return (
    <ListGroup title={t('alert.nearestVehicles')}>
      {nearestVehicles.length === 0 && (
        <ListRow icon="help" tone="neutral" title={t('alert.noNearestVehicles')} />
      )}
      {nearestVehicles.map(({ competitorId, ...vehicle }) => (
        <ListRow
          key={competitorId}
          leading={<NumberPlate raceNumber={vehicle.raceNumber} color={vehicle.categoryColour} />}
          title={vehicle.name}
          subtitle={format.age(nowMs - Date.parse(vehicle.recordedAt))}
          value={format.distance(vehicle.distanceM / 1000)}
          onPress={() => navigation.navigate('EventHub', { eventId, tab: 'map', competitorId })}
        />
      ))}
    </ListGroup>
  );
}

export function TimelineGroup({ alert }: GroupProps) {
  const { t } = useTranslation('sos');
  const format = useFormatters();
  const steps = [
    ['raised', alert.raisedAt],
    ['received', alert.receivedAt],
    ['acknowledged', alert.acknowledgedAt],
    [alert.status === 'cancelled' ? 'cancelled' : 'closed', alert.endedAt],
  ] as const;

  return (
    <ListGroup title={t('alert.timeline')}>
      {steps.map(
        ([name, instant]) =>
          instant && (
            <ListRow
              key={name}
              title={t(`alert.${name}`)}
              value={format.dateTime(instant, { timeZone: alert.timeZone })}
            />
          ),
      )}
    </ListGroup>
  );
}
