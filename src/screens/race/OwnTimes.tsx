import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  type CompetitorResults,
  type CompetitorScore,
  type Race,
  useGetCompetitorResultsQuery,
} from '../../api/generated/endpoints';
import { ListGroup, ListRow, Skeleton, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_INSTRUMENT_FONT_SCALE, radius } from '../../theme';
import { formatDuration, formatGap, joinDetails } from '../../utils/format';

/** Polled, because the event's room would refetch it for every other crew's time. */
const POLL_INTERVAL_MS = 60_000;

interface ScoreRowProps extends Pick<CompetitorResults, 'fractionDigits'> {
  title: string;
  score: CompetitorScore;
  onPress: () => void;
}

function ScoreRow({ title, score, fractionDigits, onPress }: ScoreRowProps) {
  const { t } = useTranslation('race');
  const format = useFormatters();
  const { rank, status, totalMs, gapMs, penaltyMs } = score;

  return (
    <ListRow
      leading={
        <Text
          variant="heading"
          maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
          style={styles.rank}
        >
          {rank ? format.ordinal(rank) : '–'}
        </Text>
      }
      title={title}
      subtitle={joinDetails(
        gapMs ? formatGap(gapMs, fractionDigits) : null,
        penaltyMs ? t('times.penalty', { duration: formatDuration(penaltyMs) }) : null,
      )}
      trailing={
        <Text variant="subheading">
          {status === 'finished'
            ? formatDuration(totalMs ?? 0, fractionDigits)
            : t(`times.status.${status}`)}
        </Text>
      }
      onPress={onPress}
    />
  );
}

export function OwnTimes({ race: { competitorId, eventId } }: { race: Race }) {
  const { t } = useTranslation('race');
  const navigation = useNavigation();
  const { currentData, error, refetch } = useGetCompetitorResultsQuery(
    { competitorId },
    { pollingInterval: useIsFocused() ? POLL_INTERVAL_MS : 0 },
  );

  if (!currentData && !error) return <Skeleton height={160} borderRadius={radius.lg} />;
  if (!currentData) {
    return (
      <ListGroup title={t('times.title')}>
        <ListRow icon="refresh" tone="neutral" title={t('times.retry')} onPress={refetch} />
      </ListGroup>
    );
  }

  const { overall, fractionDigits } = currentData;
  const timedStages = currentData.stages.filter(({ status }) => status !== 'pending');
  const rowProps = {
    fractionDigits,
    onPress: () => navigation.navigate('EventHub', { eventId, tab: 'results' }),
  };

  return (
    <ListGroup title={t('times.title')}>
      {timedStages.length === 0 ? (
        <ListRow icon="stopwatch-outline" tone="neutral" title={t('times.empty')} />
      ) : (
        <ScoreRow title={t('times.overall')} score={overall} {...rowProps} />
      )}
      {timedStages.reverse().map((stage) => (
        <ScoreRow key={stage.stageId} title={stage.name} score={stage} {...rowProps} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 46 } });
