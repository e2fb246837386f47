import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useGetSeriesStandingsQuery,
  useListEventsQuery,
  type EventSummary,
} from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { Header, Screen, ScrollableTabs } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { useEventRoom } from '../../hooks/useEventRoom';
import { spacing } from '../../theme';
import { StandingsSkeleton } from './StandingsSkeleton';
import { StandingsView } from './StandingsView';

const STATUS_PRIORITY = ['live', 'finished', 'upcoming'];

interface SeriesEntry {
  id: string;
  name: string;
  /** The live round, or else the latest finished one, or else an upcoming one. */
  currentEventId: string;
}

/** `events` are newest first. The series being raced now comes first in the result. */
function listSeries(events: EventSummary[]): SeriesEntry[] {
  const entries = STATUS_PRIORITY.flatMap((status) =>
    events.flatMap(({ series, ...event }) =>
      series && event.status === status
        ? { id: series.id, name: series.name, currentEventId: event.id }
        : [],
    ),
  );
  return entries.filter((entry, index) => entries.findIndex(({ id }) => id === entry.id) === index);
}

export function StandingsScreen() {
  const { t } = useTranslation('results');
  const query = useListEventsQuery();
  const [seriesId, setSeriesId] = useState<string>();
  const allSeries = listSeries(query.currentData ?? []);
  const series = allSeries.find(({ id }) => id === seriesId) ?? allSeries[0];

  return (
    <Screen
      header={
        <Header size="large" title={t('standings.title')} subtitle={series?.name}>
          {series && allSeries.length > 1 && (
            <ScrollableTabs
              tabs={allSeries.map(({ id, name }) => ({ key: id, label: name }))}
              activeKey={series.id}
              onChange={setSeriesId}
            />
          )}
        </Header>
      }
      contentStyle={styles.content}
    >
      <QueryView query={query} skeleton={<StandingsSkeleton />}>
        {() =>
          series ? (
            <SeriesStandings key={series.id} series={series} />
          ) : (
            <EmptyState
              icon="trophy-outline"
              title={t('standings.noSeries.title')}
              message={t('standings.noSeries.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function SeriesStandings({ series }: { series: SeriesEntry }) {
  const query = useGetSeriesStandingsQuery({ seriesId: series.id });
  // The server announces a change of the standings in the room of every round.
  useEventRoom(series.currentEventId);
  return <StandingsView query={query} eventId={series.currentEventId} />;
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
});
