import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetStartListQuery } from '../../api/generated/endpoints';
import { DockingList } from '../../components/results/DockingList';
import { ListQueryView } from '../../components/results/ListQueryView';
import { StartListHead, StartListItem } from '../../components/results/StartListItem';
import { EmptyState, SkeletonList } from '../../components/ui';
import { useOwnCompetitorId } from '../../hooks/useOwnCompetitorId';
import { NoMatches } from './NoMatches';
import type { StageViewProps } from './StagePanel';

export function StartListView({ stage: { id: stageId, eventId }, filter }: StageViewProps) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const ownId = useOwnCompetitorId(eventId);
  const query = useGetStartListQuery({ stageId });

  return (
    <ListQueryView
      query={query}
      skeleton={<SkeletonList />}
      isEmpty={({ rows }) => rows.length === 0}
      empty={
        <EmptyState
          icon="list-outline"
          title={t('startList.empty.title')}
          message={t('startList.empty.message')}
        />
      }
    >
      {({ rows: allRows, timeZone }) => {
        const rows = allRows
          .map((row, index) => ({ ...row, order: index + 1 }))
          .filter(filter.matchesRow);
        return (
          <DockingList
            rows={rows}
            ownRow={rows.find(({ competitorId }) => competitorId === ownId)}
            renderRow={(row) => (
              <StartListItem
                row={row}
                timeZone={timeZone}
                isOwn={row.competitorId === ownId}
                onPress={() =>
                  navigation.navigate('CompetitorProfile', {
                    competitorId: row.competitorId,
                  })
                }
              />
            )}
            onRefresh={query.refetch}
            ListHeaderComponent={<StartListHead />}
            ListEmptyComponent={<NoMatches filter={filter} />}
          />
        );
      }}
    </ListQueryView>
  );
}
