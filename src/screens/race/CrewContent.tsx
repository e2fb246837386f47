import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Race } from '../../api/generated/endpoints';
import { ListGroup, ListRow, Text } from '../../components/ui';
import { useSharing } from '../../hooks/useSharing';
import { LocationNotice } from './LocationNotice';
import { OwnTimes } from './OwnTimes';
import { SharingPanel } from './SharingPanel';
import { WaitingPanel } from './WaitingPanel';

export function CrewContent({ race }: { race: Race }) {
  const { t } = useTranslation(['race', 'sos']);
  const navigation = useNavigation();
  const isSharing = useSharing((state) => state.active !== null);
  const { eventId, eventStatus } = race;
  const isUpcoming = eventStatus === 'upcoming';

  return (
    <>
      {isSharing && <LocationNotice isReadinessShown={false} />}
      {eventStatus === 'live' || isSharing ? (
        <SharingPanel race={race} />
      ) : (
        <WaitingPanel race={race} />
      )}
      {isUpcoming ? <LocationNotice isReadinessShown /> : <OwnTimes race={race} />}
      <ListGroup>
        {isUpcoming && (
          <ListRow
            title={t('upcoming.openRoutes')}
            icon="map-outline"
            onPress={() => navigation.navigate('Navigation', { eventId })}
          />
        )}
        <ListRow
          title={t('openEvent')}
          subtitle={race.eventName}
          icon="flag-outline"
          onPress={() => navigation.navigate('EventHub', { eventId })}
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('sos:limits')}
      </Text>
    </>
  );
}
