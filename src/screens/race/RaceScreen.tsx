import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '../../components/feedback/QueryView';
import { Header, Screen } from '../../components/layout';
import { Chip, EventStatusBadge } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useEventRoom } from '../../hooks/useEventRoom';
import { useExpiredCrew } from '../../hooks/useExpiredCrew';
import { useMyRaces } from '../../hooks/useMyRaces';
import { useOngoingSos } from '../../hooks/useOwnSos';
import { useSharing } from '../../hooks/useSharing';
import { spacing } from '../../theme';
import { CrewActions } from './CrewActions';
import { CrewContent } from './CrewContent';
import { EmergencyCallPanel } from './EmergencyCallPanel';
import { RaceSkeleton } from './RaceSkeleton';
import { selectRace } from './selectRace';
import { SharingNotices } from './SharingNotices';
import { SharingPanel } from './SharingPanel';
import { SosOutcomeNotice } from './SosOutcomeNotice';
import { SpectatorContent } from './SpectatorContent';

export function RaceScreen() {
  const { t } = useTranslation('race');
  const user = useCurrentUser();
  const racesQuery = useMyRaces();
  const { currentData: races = [], refetch, isUninitialized } = racesQuery;
  const sharingEventId = useSharing((state) => state.active?.eventId);
  const stopReason = useSharing((state) => state.stopReason);
  const sosEventId = useOngoingSos()?.eventId;
  const [chosenEventId, setChosenEventId] = useState<string>();
  const race = selectRace(races, sharingEventId ?? sosEventId ?? chosenEventId);
  const hasActions = race && user && (race.eventStatus !== 'upcoming' || sosEventId);
  const savedRace = useExpiredCrew(sharingEventId ?? sosEventId)?.race;
  const actionEventId = hasActions ? race.eventId : savedRace?.eventId;
  const liveRaces = races.filter(({ eventStatus }) => eventStatus === 'live');

  // Only until the start: a live room would spend the crew's signal on everyone's results.
  useEventRoom(race?.eventStatus === 'upcoming' ? race.eventId : undefined);

  useEffect(() => {
    if (stopReason && !isUninitialized) void refetch();
  }, [stopReason, isUninitialized, refetch]);

  function renderContent() {
    // Sharing can outlast the sign-in and the saved list, and must remain stoppable.
    if (sharingEventId && race?.eventId !== sharingEventId) return <SharingPanel />;
    if (!user) return savedRace ? null : <SpectatorContent />;
    return (
      <QueryView query={racesQuery} skeleton={<RaceSkeleton />}>
        {() => (race ? <CrewContent race={race} /> : <SpectatorContent />)}
      </QueryView>
    );
  }

  return (
    <Screen
      isScrollable
      onRefresh={user ? refetch : undefined}
      footer={actionEventId && <CrewActions eventId={actionEventId} />}
      header={
        <Header
          size="large"
          title={t('title')}
          subtitle={(race ?? savedRace)?.eventName}
          trailing={race && <EventStatusBadge status={race.eventStatus} />}
        />
      }
    >
      {liveRaces.length > 1 && !sharingEventId && !sosEventId && (
        <View style={styles.chips}>
          {liveRaces.map(({ eventId, eventName }) => (
            <Chip
              key={eventId}
              label={eventName}
              selected={eventId === race?.eventId}
              onPress={() => setChosenEventId(eventId)}
            />
          ))}
        </View>
      )}
      <SosOutcomeNotice />
      <SharingNotices />
      {renderContent()}
      {savedRace && <EmergencyCallPanel phoneNumber={savedRace.emergencyPhone} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
