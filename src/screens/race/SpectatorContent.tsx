import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type EventSummary, useListEventsQuery } from '../../api/generated/endpoints';
import { EventCover } from '../../components/event/EventCover';
import { QueryView } from '../../components/feedback/QueryView';
import { Button, Card, EmptyState, EventStatusBadge, Notice, Text } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import { RaceSkeleton } from './RaceSkeleton';
import { selectSpectatorEvent } from './selectRace';

function EventInvitation({ event }: { event: EventSummary }) {
  const { t } = useTranslation('race');
  const format = useFormatters();
  const navigation = useNavigation();
  const isLive = event.status === 'live';

  return (
    <Card isPadded={false}>
      <View style={styles.cover}>
        <EventCover uri={event.coverUrl} />
        <EventStatusBadge status={event.status} />
        <View>
          <Text variant="display" color="onMedia">
            {event.name}
          </Text>
          <Text color="onMedia">
            {joinDetails(format.dateRange(event.startDate, event.endDate), event.location)}
          </Text>
        </View>
      </View>
      <Button
        style={styles.button}
        label={isLive ? t('spectator.follow') : t('spectator.open')}
        icon={isLive ? 'map' : 'flag'}
        onPress={() => navigation.navigate('EventHub', { eventId: event.id })}
      />
    </Card>
  );
}

export function SpectatorContent() {
  const { t } = useTranslation('race');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const eventsQuery = useListEventsQuery();
  const signIn = { label: t('spectator.signIn'), onPress: () => navigation.navigate('SignIn') };

  return (
    <>
      <QueryView query={eventsQuery} skeleton={<RaceSkeleton />}>
        {(events) => {
          const event = selectSpectatorEvent(events);
          return event ? (
            <EventInvitation event={event} />
          ) : (
            <EmptyState
              icon="navigate-outline"
              title={t('spectator.emptyTitle')}
              message={t('spectator.emptyMessage')}
            />
          );
        }}
      </QueryView>
      <Notice
        tone="accent"
        icon="speedometer-outline"
        title={t('spectator.crewTitle')}
        message={user ? t('spectator.crewSignedIn') : t('spectator.crewSignedOut')}
        action={user ? undefined : signIn}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 220,
    justifyContent: 'space-between',
    gap: spacing.xxxl,
    padding: spacing.lg,
  },
  button: { margin: spacing.md },
});
