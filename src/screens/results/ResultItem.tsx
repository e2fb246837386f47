import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ResultRow } from '../../api/generated/endpoints';
import { formatPenalty } from '../../components/results/formatPenalty';
import {
  CompetitorCells,
  RankCell,
  useTableStyles,
  ValueCell,
} from '../../components/results/table';
import { Text, Touchable } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_INSTRUMENT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { formatDuration, formatGap, joinDetails } from '../../utils/format';

interface ResultItemProps {
  row: ResultRow;
  fractionDigits: number;
  isFinal: boolean;
  isOwn: boolean;
  /** Moves the penalty under the time, which leaves its column to the name. */
  isNarrow: boolean;
  /** Set while the row is highlighted after a live update. */
  liveRankChange: number | undefined;
  onPress: (competitorId: string) => void;
  onPenaltyPress: (row: ResultRow) => void;
}

export const ResultItem = memo(function ResultItem({
  row,
  fractionDigits,
  isFinal,
  isOwn,
  isNarrow,
  liveRankChange,
  onPress,
  onPenaltyPress,
}: ResultItemProps) {
  const { t } = useTranslation('results');
  const format = useFormatters();
  const tableStyles = useTableStyles();
  const { rank, raceNumber, name, status, totalMs, gapMs, penaltyMs } = row;
  const isChanged = liveRankChange !== undefined;
  const isRetired = status !== 'finished' && status !== 'pending';
  const rankChange = liveRankChange || row.rankChange;

  const time =
    totalMs === null ? t(`statusCode.${status}`) : formatDuration(totalMs, fractionDigits);
  const leaderCaption = rank === 1 ? t(isFinal ? 'winner' : 'leader') : undefined;
  const gap = gapMs ? formatGap(gapMs, fractionDigits) : leaderCaption;
  const penalty = formatPenalty(penaltyMs);
  const penaltyLabel = t(penaltyMs < 0 ? 'columns.credit' : 'columns.penalty');
  const label = [
    rank && format.ordinal(rank),
    t('competitorLabel', { raceNumber, name }),
    totalMs === null ? t(`status.${status}`) : time,
    gap,
    rankChange && t(rankChange > 0 ? 'ranksGained' : 'ranksLost', { count: Math.abs(rankChange) }),
    isChanged && t('justUpdated'),
  ];

  const valueCell = (
    <ValueCell value={time} caption={status === 'pending' ? t('status.pending') : gap} />
  );
  const isValueInPenaltyButton = isNarrow && penaltyMs !== 0;

  return (
    <View
      style={[tableStyles.row, isOwn && tableStyles.ownRow, isChanged && tableStyles.changedRow]}
    >
      <Touchable
        accessibilityLabel={label.filter(Boolean).join(', ')}
        onPress={() => onPress(row.competitorId)}
        style={tableStyles.cells}
      >
        <RankCell rank={rank} change={rankChange} />
        <CompetitorCells
          raceNumber={raceNumber}
          colour={isRetired ? undefined : row.colour}
          name={name}
        >
          {joinDetails(isOwn ? t('you') : undefined, row.vehicle) || null}
        </CompetitorCells>
      </Touchable>
      {penaltyMs !== 0 && (
        <Touchable
          accessibilityLabel={t('penalties.open', { name, penalty })}
          onPress={() => onPenaltyPress(row)}
          style={[styles.target, styles.penalty]}
        >
          {isValueInPenaltyButton && valueCell}
          <Text
            variant={isNarrow ? 'micro' : 'captionStrong'}
            color={penaltyMs < 0 ? 'accent' : 'error'}
            maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
          >
            {isNarrow ? `${penaltyLabel} ${penalty}` : penalty}
          </Text>
        </Touchable>
      )}
      {/* A sibling of the penalty button, since nested buttons are unreachable by VoiceOver. */}
      {!isValueInPenaltyButton && (
        <Touchable
          accessible={false}
          accessibilityRole="none"
          onPress={() => onPress(row.competitorId)}
          style={styles.target}
        >
          {valueCell}
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  target: { alignSelf: 'stretch', justifyContent: 'center' },
  penalty: { minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end', paddingVertical: spacing.xs },
});
