import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { combineQueries } from '../../../api/combineQueries';
import {
  useListEventsQuery,
  useListSeriesQuery,
  type SeriesRead,
} from '../../../api/generated/endpoints';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header, Screen } from '../../../components/layout';
import { Button, EmptyState, ListGroup, ListRow } from '../../../components/ui';
import { GroupsSkeleton } from '../GroupsSkeleton';
import { PressRequestsRow } from '../queues/queueRows';
import { EventGroups } from './EventGroups';

export function ConsoleHomeScreen() {
  const { t } = useTranslation('console');
  const navigation = useNavigation();
  const eventsQuery = useListEventsQuery();
  const seriesQuery = useListSeriesQuery();
  const query = combineQueries({ events: eventsQuery, seriesList: seriesQuery });
  const openNewEvent = () => navigation.navigate('EventEditor');
  const hasEvents = Boolean(query.currentData?.events.length);

  return (
    <Screen
      isScrollable
      onRefresh={query.refetch}
      header={
        <Header
          size="large"
          title={t('title')}
          subtitle={t('home.subtitle')}
          trailing={
            hasEvents && (
              <Button label={t('home.newEvent')} icon="add" size="small" onPress={openNewEvent} />
            )
          }
        />
      }
    >
      <QueryView query={query} skeleton={<GroupsSkeleton rowCounts={[1, 3, 2]} />}>
        {({ events, seriesList }) => (
          <>
            {hasEvents ? (
              <EventGroups events={events} />
            ) : (
              <EmptyState
                icon="flag-outline"
                title={t('home.empty.title')}
                message={t('home.empty.message')}
                action={{ label: t('home.newEvent'), onPress: openNewEvent }}
              />
            )}
            <SeriesGroup seriesList={seriesList} />
            <ListGroup title={t('home.allEvents')}>
              <PressRequestsRow />
            </ListGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function SeriesGroup({ seriesList }: { seriesList: SeriesRead[] }) {
  const { t } = useTranslation('console');
  const navigation = useNavigation();
  return (
    <ListGroup title={t('series.title')}>
      {seriesList.map(({ id, name, roundCount }) => (
        <ListRow
          key={id}
          icon="trophy-outline"
          title={name}
          subtitle={t('series.roundCount', { count: roundCount })}
          onPress={() => navigation.navigate('SeriesEditor', { seriesId: id })}
        />
      ))}
      <ListRow
        icon="add"
        tone="neutral"
        title={t('series.add')}
        subtitle={seriesList.length === 0 ? t('series.purpose') : undefined}
        onPress={() => navigation.navigate('SeriesEditor')}
      />
    </ListGroup>
  );
}
