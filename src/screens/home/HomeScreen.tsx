import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListEventsQuery, type EventSummary } from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { Header, Screen, ScrollContent } from '../../components/layout';
import { Chip, ChipRow, EmptyState, IconButton, SearchField } from '../../components/ui';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import { EventList, EventListSkeleton } from './EventList';
import { listEventItems, type StatusFilter } from './listEventItems';

const PUBLIC_FILTERS: StatusFilter[] = ['all', 'live', 'upcoming', 'finished'];

/** Names the series when every published event belongs to it, and counts the events otherwise. */
function useHomeSubtitle(events: EventSummary[]): string | undefined {
  const { t } = useTranslation('events');
  const published = events.filter(({ status }) => status !== 'draft');
  const series = published[0]?.series;
  if (series && published.every(({ seriesId }) => seriesId === series.id)) {
    return joinDetails(series.name, t('home.roundCount', { count: series.roundCount }));
  }
  return published.length > 0 ? t('home.eventCount', { count: published.length }) : undefined;
}

export function HomeScreen() {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const query = useListEventsQuery();
  const { currentData: events = [], refetch } = query;
  const subtitle = useHomeSubtitle(events);
  const [status, setStatus] = useState<StatusFilter>('all');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const hasDrafts = events.some((event) => event.status === 'draft');
  const filters: StatusFilter[] = hasDrafts ? [...PUBLIC_FILTERS, 'draft'] : PUBLIC_FILTERS;

  // A tab stays mounted, so returning to it would otherwise show the list as it was left.
  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);

  function resetFilters() {
    setStatus('all');
    setSearchText(null);
  }

  const header = (
    <Header
      size="large"
      title={t('home.title')}
      subtitle={subtitle}
      trailing={
        events.length > 0 && (
          <IconButton
            icon={isSearching ? 'close' : 'search-outline'}
            label={t(isSearching ? 'home.closeSearch' : 'home.search')}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
        )
      }
    >
      {isSearching && (
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('home.searchPlaceholder')}
          style={styles.search}
        />
      )}
    </Header>
  );

  const noEvents = (
    <ScrollContent onRefresh={refetch}>
      <EmptyState
        icon="flag-outline"
        title={t('home.empty.title')}
        message={t('home.empty.message')}
        action={{ label: t('home.empty.refresh'), onPress: refetch }}
      />
    </ScrollContent>
  );

  const noMatches = (
    <EmptyState
      icon="search-outline"
      title={t('home.noMatches.title')}
      message={t('home.noMatches.message')}
      action={{ label: t('home.noMatches.reset'), onPress: resetFilters }}
    />
  );

  return (
    <Screen header={header}>
      <QueryView
        query={query}
        skeleton={<EventListSkeleton />}
        isEmpty={({ length }) => length === 0}
        empty={noEvents}
      >
        {(loadedEvents) => (
          <>
            <ChipRow style={styles.filters}>
              {filters.map((filter) => (
                <Chip
                  key={filter}
                  label={t(`home.filters.${filter}`)}
                  selected={filter === status}
                  onPress={() => setStatus(filter)}
                />
              ))}
            </ChipRow>
            <EventList
              items={listEventItems(loadedEvents, { status, query: searchText ?? '' })}
              empty={noMatches}
              onRefresh={refetch}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  filters: { marginVertical: 6 },
});
