import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QueryState } from '../../api/combineQueries';
import type {
  CategoryStandings,
  ChampionshipStanding,
  Standings,
} from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { DockingList } from '../../components/results/DockingList';
import { ExportButton } from '../../components/results/ExportButton';
import { Podium } from '../../components/results/Podium';
import { TableHead, useTableStyles } from '../../components/results/table';
import { useChangedRows } from '../../components/results/useChangedRows';
import { Chip, ChipRow, EmptyState, Text } from '../../components/ui';
import { useOwnCompetitorId } from '../../hooks/useOwnCompetitorId';
import { spacing } from '../../theme';
import { RoundList } from './RoundList';
import { StandingItem } from './StandingItem';
import { StandingsSkeleton } from './StandingsSkeleton';

interface StandingsViewProps {
  query: QueryState<Standings>;
  /** A round of the championship, in which the user's own entry is looked up. */
  eventId: string;
}

export function StandingsView({ query, eventId }: StandingsViewProps) {
  const { t } = useTranslation('results');
  const [categoryName, setCategoryName] = useState<string>();

  return (
    <QueryView query={query} skeleton={<StandingsSkeleton />}>
      {(standings) => {
        const { categories } = standings;
        const category = categories.find(({ name }) => name === categoryName) ?? categories[0];
        if (!category) {
          return (
            <EmptyState
              icon="trophy-outline"
              title={t('standings.empty.title')}
              message={t('standings.empty.message')}
            />
          );
        }
        return (
          <>
            <ChipRow style={styles.categories}>
              {categories.map(({ name, colour }) => (
                <Chip
                  key={name}
                  label={name}
                  dotColor={colour}
                  selected={name === category.name}
                  onPress={() => setCategoryName(name)}
                />
              ))}
            </ChipRow>
            <CategoryTable
              key={category.name}
              standings={standings}
              category={category}
              eventId={eventId}
              onRefresh={query.refetch}
            />
          </>
        );
      }}
    </QueryView>
  );
}

function describeRow({ competitorId, position, points }: ChampionshipStanding) {
  return { id: competitorId, rank: position, signature: String(points) };
}

interface CategoryTableProps {
  standings: Standings;
  category: CategoryStandings;
  eventId: string;
  onRefresh: () => unknown;
}

function CategoryTable({ standings, category, eventId, onRefresh }: CategoryTableProps) {
  const { t } = useTranslation('results');
  const tableStyles = useTableStyles();
  const navigation = useNavigation();
  const ownId = useOwnCompetitorId(eventId);
  const { rounds } = standings;
  const { rows, colour } = category;
  const changes = useChangedRows(rows, describeRow);
  const ownRow = rows.find(({ entryIds }) => entryIds.some((id) => id === ownId));
  const finishedCount = rounds.filter(({ status }) => status === 'finished').length;

  function openProfile(competitorId: string) {
    navigation.navigate('CompetitorProfile', { competitorId });
  }

  return (
    <View style={tableStyles.panel}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="heading" accessibilityRole="header" numberOfLines={1}>
            {category.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('standings.progress', { finishedCount, count: rounds.length })}
          </Text>
        </View>
        <ExportButton
          path={`/events/${eventId}/standings`}
          nameParts={[standings.name, t('standings.title')]}
        />
      </View>
      <DockingList
        rows={rows}
        ownRow={ownRow}
        renderRow={(row) => (
          <StandingItem
            row={row}
            rounds={rounds}
            colour={colour}
            leaderPoints={rows[0]?.points ?? 0}
            isOwn={row === ownRow}
            liveRankChange={changes.get(row.competitorId)}
            onPress={() => openProfile(row.competitorId)}
          />
        )}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <>
            <Podium
              entries={rows.slice(0, 3).map((row) => ({
                ...row,
                colour,
                rank: row.position,
                name: row.competitorName,
                value: t('standings.points', { count: row.points }),
              }))}
              onPress={openProfile}
            />
            <TableHead
              rank={t('columns.rank')}
              raceNumber={t('columns.raceNumber')}
              name={t('columns.name')}
              value={t('columns.points')}
            />
          </>
        }
        ListFooterComponent={<RoundList rounds={rounds} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  categories: { marginBottom: spacing.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: 0,
    paddingLeft: spacing.lg,
  },
  titles: { flex: 1 },
});
