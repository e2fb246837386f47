import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Race } from '../../api/generated/endpoints';
import { SosButton } from '../../components/sos/SosButton';
import { Button, ListGroup, ListRow, Text } from '../../components/ui';
import { useOwnSos } from '../../hooks/useOwnSos';
import { useSharing } from '../../hooks/useSharing';
import { spacing } from '../../theme';
import { LocationNotice } from './LocationNotice';
import { OwnTimes } from './OwnTimes';
import { SharingNotices } from './SharingNotices';
import { SharingPanel } from './SharingPanel';
import { WaitingPanel } from './WaitingPanel';

export function CrewContent({ race }: { race: Race }) {
  const { t } = useTranslation(['race', 'sos']);
  const navigation = useNavigation();
  const isSharing = useSharing((state) => state.active !== null);
  const hasSos = useOwnSos() !== undefined;
  const { eventId, eventStatus } = race;
  const isUpcoming = eventStatus === 'upcoming';
  const openNavigation = () => navigation.navigate('Navigation', { eventId });

  return (
    <>
      {eventStatus === 'live' || isSharing ? (
        <SharingPanel race={race} />
      ) : (
        <WaitingPanel race={race} />
      )}
      {(isSharing || isUpcoming) && <LocationNotice isReadinessShown={!isSharing} />}
      {(!isUpcoming || hasSos) && (
        <>
          <View style={styles.actions}>
            <Button
              label={t('navigate')}
              icon="navigate"
              variant="secondary"
              size="large"
              onPress={openNavigation}
              style={styles.action}
            />
            <SosButton eventId={eventId} style={styles.action} />
          </View>
          <Text variant="caption" color="textSecondary" align="center">
            {t('sos:limits')}
          </Text>
        </>
      )}
      <SharingNotices />
      {!isUpcoming && <OwnTimes race={race} />}
      <ListGroup>
        {isUpcoming && (
          <ListRow title={t('upcoming.openRoutes')} icon="map-outline" onPress={openNavigation} />
        )}
        <ListRow
          title={t('openEvent')}
          subtitle={race.eventName}
          icon="flag-outline"
          onPress={() => navigation.navigate('EventHub', { eventId })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
