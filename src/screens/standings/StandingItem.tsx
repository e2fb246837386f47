import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChampionshipStanding, StandingsRound } from '../../api/generated/endpoints';
import {
  CompetitorCells,
  getMedalColor,
  RankCell,
  useTableStyles,
  ValueCell,
} from '../../components/results/table';
import { Text, Touchable } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles, spacing } from '../../theme';

interface StandingItemProps {
  row: ChampionshipStanding;
  rounds: StandingsRound[];
  colour: string;
  leaderPoints: number;
  isOwn: boolean;
  /** Set while the row is highlighted after a live update. */
  liveRankChange: number | undefined;
  onPress: () => void;
}

export function StandingItem({ row, rounds, liveRankChange, ...props }: StandingItemProps) {
  const { t } = useTranslation('results');
  const format = useFormatters();
  const styles = useStyles();
  const tableStyles = useTableStyles();
  const { position, raceNumber, competitorName: name, points } = row;
  const isChanged = liveRankChange !== undefined;
  const scoredRounds = rounds.flatMap(({ status }, index) =>
    status === 'finished' ? { number: index + 1, result: row.rounds[index] } : [],
  );
  const label = [
    format.ordinal(position),
    t('competitorLabel', { raceNumber, name }),
    t('standings.points', { count: points }),
    ...scoredRounds.map(({ number, result }) =>
      t('standings.roundPoints', { number, points: result?.points ?? 0 }),
    ),
    isChanged && t('justUpdated'),
  ];

  return (
    <Touchable
      accessibilityLabel={label.filter(Boolean).join(', ')}
      onPress={props.onPress}
      style={[
        tableStyles.row,
        props.isOwn && tableStyles.ownRow,
        isChanged && tableStyles.changedRow,
      ]}
    >
      <RankCell rank={position} change={liveRankChange} />
      <CompetitorCells raceNumber={raceNumber} colour={props.colour} name={name}>
        <View style={styles.rounds}>
          {scoredRounds.map(({ number, result }) => (
            <View key={number} style={styles.round}>
              <Text variant="micro" color="textSecondary">
                {t('standings.roundCode', { number })}
              </Text>
              <Text variant="micro" color={getMedalColor(result?.rank ?? null) ?? 'text'}>
                {result?.points ?? '–'}
              </Text>
            </View>
          ))}
        </View>
      </CompetitorCells>
      <ValueCell
        value={format.number(points)}
        caption={position === 1 ? t('leader') : `−${format.number(props.leaderPoints - points)}`}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rounds: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 2 },
  round: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
}));
