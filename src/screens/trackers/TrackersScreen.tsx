import { useTranslation } from 'react-i18next';

import { combineQueries } from '../../api/combineQueries';
import {
  useGetEventQuery,
  useListCategoriesQuery,
  useListCompetitorsQuery,
} from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { Header, Screen } from '../../components/layout';
import { EmptyState, EventStatusBadge, Skeleton, SkeletonList } from '../../components/ui';
import { useEventRoom } from '../../hooks/useEventRoom';
import type { RootScreenProps } from '../../navigation/types';
import { TrackerBoard } from './TrackerBoard';
import { useVehicleHealth } from './useVehicleHealth';

export function TrackersScreen({ route, navigation }: RootScreenProps<'Trackers'>) {
  const { t } = useTranslation(['control', 'console']);
  const { eventId } = route.params;
  const eventQuery = useGetEventQuery({ eventId });
  const competitors = useListCompetitorsQuery({ eventId });
  const categories = useListCategoriesQuery({ eventId });
  const health = useVehicleHealth(eventId);
  const query = combineQueries({
    event: eventQuery,
    competitors,
    categories,
    health,
  });
  const event = eventQuery.currentData;
  useEventRoom(eventId);

  return (
    <Screen
      header={
        <Header
          title={t('trackers.title')}
          subtitle={event?.name}
          trailing={event && <EventStatusBadge status={event.status} />}
        />
      }
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={240} borderRadius={0} />
            <SkeletonList />
          </>
        }
        isEmpty={(data) => data.competitors.length === 0}
        empty={
          <EmptyState
            icon="pulse-outline"
            title={t('trackers.empty.title')}
            message={t('trackers.empty.message')}
            action={{
              label: t('console:competitors.add'),
              onPress: () => navigation.navigate('CompetitorEditor', { eventId }),
            }}
          />
        }
      >
        {(data) => <TrackerBoard {...data} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
