import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QueryState } from '../../api/combineQueries';
import type { ResultRow, ResultTable, StageRead } from '../../api/generated/endpoints';
import { DockingList } from '../../components/results/DockingList';
import { ListQueryView } from '../../components/results/ListQueryView';
import { Podium, type PodiumEntry } from '../../components/results/Podium';
import { TableHead } from '../../components/results/table';
import { useChangedRows } from '../../components/results/useChangedRows';
import { EmptyState, SkeletonList, Text } from '../../components/ui';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOwnCompetitorId } from '../../hooks/useOwnCompetitorId';
import { spacing } from '../../theme';
import { formatDuration, formatGap } from '../../utils/format';
import { NoMatches } from './NoMatches';
import { PenaltySheet } from './PenaltySheet';
import { ResultItem } from './ResultItem';
import type { RowFilter } from './useRowFilter';

interface ResultListProps {
  eventId: string;
  query: QueryState<ResultTable>;
  /** The stages that the table can include, in running order. */
  stages: StageRead[];
  filter: RowFilter;
  isOverall?: boolean;
}

export function ResultList(props: ResultListProps) {
  const { t } = useTranslation('results');
  return (
    <ListQueryView
      query={props.query}
      skeleton={<SkeletonList />}
      isEmpty={({ rows }) => rows.every(({ status }) => status === 'pending')}
      empty={
        <EmptyState
          icon="stopwatch-outline"
          title={t('empty.title')}
          message={t('empty.noTimes')}
        />
      }
    >
      {(table) => <LoadedResultList {...props} table={table} />}
    </ListQueryView>
  );
}

function describeRow({ competitorId, rank, status, totalMs, penaltyMs }: ResultRow) {
  return { id: competitorId, rank, signature: `${status}:${totalMs}:${penaltyMs}` };
}

function listPodiumEntries({ rows, fractionDigits }: ResultTable): PodiumEntry[] {
  return rows.slice(0, 3).flatMap(({ rank, totalMs, gapMs, ...competitor }) => {
    if (rank === null || totalMs === null) return [];
    const value = gapMs
      ? formatGap(gapMs, fractionDigits)
      : formatDuration(totalMs, fractionDigits);
    return { ...competitor, rank, value };
  });
}

function LoadedResultList({
  eventId,
  query,
  table,
  stages,
  filter,
  isOverall,
}: ResultListProps & { table: ResultTable }) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const ownId = useOwnCompetitorId(eventId);
  const isNarrow = useIsNarrow();
  const changes = useChangedRows(table.rows, describeRow);
  const [penalizedRow, setPenalizedRow] = useState<ResultRow>();
  const openProfile = useCallback(
    (competitorId: string) => navigation.navigate('CompetitorProfile', { competitorId }),
    [navigation],
  );

  const rows = table.rows.filter(filter.matchesRow);
  const isFinal = table.status === 'final';
  const isAwaitingTimes = !isOverall && !isFinal && table.missingCount > 0;

  return (
    <>
      <DockingList
        rows={rows}
        ownRow={rows.find(({ competitorId }) => competitorId === ownId)}
        renderRow={(row) => (
          <ResultItem
            row={row}
            fractionDigits={table.fractionDigits}
            isFinal={isFinal}
            isOwn={row.competitorId === ownId}
            isNarrow={isNarrow}
            liveRankChange={changes.get(row.competitorId)}
            onPress={openProfile}
            onPenaltyPress={setPenalizedRow}
          />
        )}
        onRefresh={query.refetch}
        ListHeaderComponent={
          <>
            {isOverall && isFinal && !filter.isNarrowed && (
              <Podium entries={listPodiumEntries(table)} onPress={openProfile} />
            )}
            <TableHead
              rank={t('columns.rank')}
              raceNumber={t('columns.raceNumber')}
              name={t('columns.name')}
              detail={isNarrow ? undefined : t('columns.penalty')}
              value={t('columns.time')}
            />
          </>
        }
        ListEmptyComponent={<NoMatches filter={filter} />}
        ListFooterComponent={
          isAwaitingTimes ? (
            <Text variant="caption" color="textSecondary" align="center" style={styles.footer}>
              {t('missingCount', { count: table.missingCount })}
            </Text>
          ) : null
        }
      />
      {penalizedRow && (
        <PenaltySheet
          competitor={penalizedRow}
          stages={stages.slice(0, stages.findIndex(({ id }) => id === table.stageId) + 1)}
          onClose={() => setPenalizedRow(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.lg },
});
