import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetCompetitorProgressQuery, type StageDistance } from '../../api/generated/endpoints';
import { useDistanceMark } from '../../hooks/useDistanceMark';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { useStageLabel } from '../event/useStageLabel';
import { Card, ProgressBar, Stat } from '../ui';

function DistanceStat({ progress }: { progress: StageDistance }) {
  const { t } = useTranslation('control');
  const format = useFormatters();
  const formatMark = useDistanceMark();
  const label = useStageLabel()(progress.stageNumber);

  if (progress.phase === 'finished') return <Stat label={label} value={t('progress.finished')} />;
  return (
    <Stat
      label={label}
      value={formatMark(progress.distanceKm)}
      unit={t('progress.ofLength', { length: format.wholeDistanceParts(progress.lengthKm).value })}
    />
  );
}

/** "km 142 of 212". Renders nothing until the competitor is on the running stage. */
export function StageProgressStat({ competitorId }: { competitorId: string }) {
  const progress = useGetCompetitorProgressQuery({ competitorId }).currentData?.progress;
  return progress ? <DistanceStat progress={progress} /> : null;
}

export function StageProgressCard({ competitorId }: { competitorId: string }) {
  const getStageLabel = useStageLabel();
  const progress = useGetCompetitorProgressQuery({ competitorId }).currentData?.progress;
  if (progress?.phase !== 'on_stage') return null;

  return (
    <Card style={styles.card}>
      <DistanceStat progress={progress} />
      <ProgressBar
        progress={progress.distanceKm / progress.lengthKm}
        label={getStageLabel(progress.stageNumber)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
