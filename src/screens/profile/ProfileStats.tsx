import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useGetEventStandingsQuery,
  type CompetitorResults,
  type EventRead,
} from '../../api/generated/endpoints';
import { Card, Stat } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { formatDuration } from '../../utils/format';

interface ProfileStatsProps {
  event: EventRead;
  competitorId: string;
  results: CompetitorResults;
}

export function ProfileStats({ event, competitorId, results }: ProfileStatsProps) {
  const { t } = useTranslation('results');
  const format = useFormatters();
  const { rank, status, totalMs } = results.overall;
  const standing = useGetEventStandingsQuery({ eventId: event.id })
    .currentData?.categories.flatMap(({ rows }) => rows)
    .find(({ entryIds }) => entryIds.includes(competitorId));

  return (
    <Card style={styles.stats}>
      <Stat
        label={t('profile.categoryRank')}
        value={rank ? format.ordinal(rank) : t(`statusCode.${status}`)}
      />
      <Stat
        label={t('profile.totalTime')}
        value={totalMs ? formatDuration(totalMs, results.fractionDigits) : '–'}
      />
      <Stat
        label={t(event.series ? 'profile.series' : 'columns.points')}
        value={standing?.points ?? '–'}
        unit={standing && t('standings.pointsUnit')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
