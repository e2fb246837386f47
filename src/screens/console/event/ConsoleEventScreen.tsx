import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EventStatus } from '../../../api/generated/endpoints';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header, Screen } from '../../../components/layout';
import { Card, EventStatusBadge, ListGroup, ListRow, Stat } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RootScreenProps } from '../../../navigation/types';
import { GroupsSkeleton } from '../GroupsSkeleton';
import { useConsoleEvent } from '../useConsoleEvent';
import { consoleCards, consoleRows } from './consoleEntries';
import { StatusButton } from './StatusButton';
import type { ConsoleEntryProps } from './types';

// The group that the organizer needs most at each status comes first.
const groupOrders: Record<EventStatus, (keyof typeof consoleRows)[]> = {
  draft: ['setup', 'event', 'raceDay'],
  upcoming: ['event', 'setup', 'raceDay'],
  live: ['raceDay', 'event', 'setup'],
  finished: ['raceDay', 'event', 'setup'],
};

export function ConsoleEventScreen({ route }: RootScreenProps<'ConsoleEvent'>) {
  const { t } = useTranslation('console');
  const query = useConsoleEvent(route.params.eventId);
  const event = query.currentData;
  const isBeforeStart = event?.status === 'draft' || event?.status === 'upcoming';

  return (
    <Screen
      isScrollable
      onRefresh={query.refetch}
      header={
        <Header
          title={t('title')}
          subtitle={event?.name}
          trailing={event && <EventStatusBadge status={event.status} />}
        />
      }
      footer={isBeforeStart && <StatusButton event={event} style={styles.footerButton} />}
    >
      <QueryView query={query} skeleton={<GroupsSkeleton rowCounts={[1, 3, 4]} />}>
        {(loadedEvent) => (
          <>
            <ConsoleContent event={loadedEvent} />
            {!isBeforeStart && <StatusButton event={loadedEvent} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ConsoleContent({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('console');
  const navigation = useNavigation();
  return (
    <>
      {consoleCards.map((ConsoleCard, index) => (
        <ConsoleCard key={index} event={event} />
      ))}
      {(event.status === 'upcoming' || event.status === 'finished') && <CountsCard event={event} />}
      {groupOrders[event.status].map((group) => (
        <ListGroup key={group} title={t(`groups.${group}`)}>
          {consoleRows[group].map((Row, index) => (
            <Row key={index} event={event} />
          ))}
        </ListGroup>
      ))}
      <ListGroup>
        <ListRow
          icon="eye-outline"
          tone="neutral"
          title={t('preview.title')}
          subtitle={t('preview.subtitle')}
          onPress={() => navigation.navigate('EventHub', { eventId: event.id })}
        />
      </ListGroup>
    </>
  );
}

function CountsCard({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('console');
  const format = useFormatters();
  const distance = event.totalLengthKm ? format.distanceParts(event.totalLengthKm) : { value: '–' };
  return (
    <Card style={styles.counts}>
      <Stat label={t('counts.competitors')} value={format.number(event.competitorCount)} />
      <Stat label={t('counts.stages')} value={event.stageCount} />
      <Stat label={t('counts.distance')} {...distance} />
    </Card>
  );
}

const styles = StyleSheet.create({ counts: { flexDirection: 'row' }, footerButton: { flex: 1 } });
