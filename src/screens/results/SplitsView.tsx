import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '../../api/errors';
import { useGetSplitsQuery, type SplitRow } from '../../api/generated/endpoints';
import { UnreleasedRouteState } from '../../components/feedback/UnreleasedRouteState';
import { DockingList } from '../../components/results/DockingList';
import { ListQueryView } from '../../components/results/ListQueryView';
import {
  CompetitorCells,
  RankCell,
  TableHead,
  useTableStyles,
  ValueCell,
} from '../../components/results/table';
import { Chip, ChipRow, EmptyState, SkeletonList, Text, Touchable } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useOwnCompetitorId } from '../../hooks/useOwnCompetitorId';
import { useDistanceMark } from '../../hooks/useDistanceMark';
import { spacing } from '../../theme';
import { formatDuration, formatGap, joinDetails } from '../../utils/format';
import { NoMatches } from './NoMatches';
import type { StageViewProps } from './StagePanel';

interface SplitItemProps {
  row: SplitRow;
  detail: string;
  isOwn: boolean;
}

function SplitItem({ row, detail, isOwn }: SplitItemProps) {
  const { t } = useTranslation(['results', 'control']);
  const navigation = useNavigation();
  const format = useFormatters();
  const tableStyles = useTableStyles();
  const { competitorId, rank, raceNumber, name } = row;
  const time = formatDuration(row.elapsedMs);
  const gap = row.gapMs === 0 ? t('control:splits.fastest') : formatGap(row.gapMs);
  const competitorLabel = t('competitorLabel', { raceNumber, name });

  return (
    <Touchable
      accessibilityLabel={[format.ordinal(rank), competitorLabel, detail, time, gap].join(', ')}
      onPress={() => navigation.navigate('CompetitorProfile', { competitorId })}
      style={[tableStyles.row, isOwn && tableStyles.ownRow]}
    >
      <View style={tableStyles.cells}>
        <RankCell rank={rank} hasMedals={false} />
        <CompetitorCells raceNumber={raceNumber} colour={row.colour} name={name}>
          {joinDetails(isOwn ? t('you') : undefined, detail)}
        </CompetitorCells>
      </View>
      <ValueCell value={time} caption={gap} />
    </Touchable>
  );
}

export function SplitsView({ stage, filter }: StageViewProps) {
  const { t } = useTranslation(['control', 'results']);
  const formatMark = useDistanceMark();
  const ownId = useOwnCompetitorId(stage.eventId);
  /** Null lists every vehicle at its latest split, the furthest first. */
  const [splitIndex, setSplitIndex] = useState<number | null>(null);
  const query = useGetSplitsQuery({ stageId: stage.id, categoryId: filter.categoryId, splitIndex });
  if (getErrorCode(query.error) === 'route_not_released') return <UnreleasedRouteState />;

  // `data` keeps the chips in place while another split loads.
  const points = query.data?.points ?? [];
  const pointLabels = points.map(({ name, distanceKm }, index) =>
    index === points.length - 1 ? t('splits.finish') : joinDetails(formatMark(distanceKm), name),
  );
  const isLatest = splitIndex === null;

  return (
    <>
      {points.length > 0 && (
        <ChipRow style={styles.points}>
          <Chip
            label={t('splits.latest')}
            selected={isLatest}
            onPress={() => setSplitIndex(null)}
          />
          {pointLabels.map((label, index) => (
            <Chip
              key={index}
              label={label}
              selected={index === splitIndex}
              onPress={() => setSplitIndex(index)}
            />
          ))}
        </ChipRow>
      )}
      <ListQueryView
        query={query}
        skeleton={<SkeletonList />}
        isEmpty={({ rows }) => rows.length === 0}
        empty={
          <EmptyState
            icon="stopwatch-outline"
            title={t('splits.empty.title')}
            message={t(stage.routeId ? 'splits.empty.message' : 'splits.empty.noRoute')}
          />
        }
      >
        {(table) => {
          const rows = table.rows.filter(filter.matchesRow);
          return (
            <DockingList
              rows={rows}
              ownRow={rows.find(({ competitorId }) => competitorId === ownId)}
              renderRow={(row) => (
                <SplitItem
                  row={row}
                  detail={isLatest ? (pointLabels[row.splitIndex] ?? '') : row.vehicle}
                  isOwn={row.competitorId === ownId}
                />
              )}
              onRefresh={query.refetch}
              ListHeaderComponent={
                <TableHead
                  rank={t('results:columns.rank')}
                  raceNumber={t('results:columns.raceNumber')}
                  name={t('results:columns.name')}
                  value={t('results:columns.time')}
                />
              }
              ListEmptyComponent={<NoMatches filter={filter} />}
              ListFooterComponent={
                <Text variant="caption" color="textSecondary" align="center" style={styles.footer}>
                  {t(isLatest ? 'splits.latestSource' : 'splits.source')}
                </Text>
              }
            />
          );
        }}
      </ListQueryView>
    </>
  );
}

const styles = StyleSheet.create({
  points: { marginTop: spacing.xs },
  footer: { padding: spacing.lg },
});
