import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { combineQueries } from '../../api/combineQueries';
import {
  useGetEventProgressQuery,
  useGetEventStandingsQuery,
  useListCategoriesQuery,
  useListStagesQuery,
} from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import {
  CollapsibleFilters,
  ListScrolledContext,
} from '../../components/results/CollapsibleFilters';
import { EmptyState, SegmentedControl, SkeletonList } from '../../components/ui';
import { spacing } from '../../theme';
import type { HubTabProps } from '../hub/types';
import { StandingsView } from '../standings/StandingsView';
import { EventResults, type EventScopeProps } from './EventResults';
import { useRowFilter } from './useRowFilter';

export function ResultsTab({ event }: Pick<HubTabProps, 'event'>) {
  const { t } = useTranslation('results');
  const [scope, setScope] = useState<'event' | 'championship'>('event');
  const filter = useRowFilter();
  const [isScrolled, setIsScrolled] = useState(false);
  const isCollapsed = isScrolled || filter.searchText !== null;
  return (
    <ListScrolledContext value={setIsScrolled}>
      <CollapsibleFilters isCollapsed={isCollapsed}>
        <SegmentedControl
          options={[
            { value: 'event', label: t('scope.event') },
            { value: 'championship', label: t('scope.championship') },
          ]}
          value={scope}
          onChange={setScope}
          style={styles.scope}
        />
      </CollapsibleFilters>
      {scope === 'event' ? (
        <EventScope event={event} filter={filter} isCollapsed={isCollapsed} />
      ) : (
        <ChampionshipScope eventId={event.id} />
      )}
    </ListScrolledContext>
  );
}

function EventScope(props: EventScopeProps) {
  const { t } = useTranslation('results');
  const eventId = props.event.id;
  const stages = useListStagesQuery({ eventId });
  const categories = useListCategoriesQuery({ eventId });
  const progress = useGetEventProgressQuery({ eventId });
  const query = combineQueries({ stages, categories, progress });
  return (
    <QueryView
      query={query}
      skeleton={<SkeletonList rowCount={8} />}
      isEmpty={(data) => data.stages.length === 0}
      empty={
        <EmptyState
          icon="stopwatch-outline"
          title={t('empty.title')}
          message={t('empty.noStages')}
        />
      }
    >
      {(data) => <EventResults {...props} {...data} />}
    </QueryView>
  );
}

function ChampionshipScope({ eventId }: { eventId: string }) {
  const query = useGetEventStandingsQuery({ eventId });
  return <StandingsView query={query} eventId={eventId} />;
}

const styles = StyleSheet.create({
  scope: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
});
