import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useGetEventProgressQuery,
  useGetPointsTableQuery,
  type StageProgress,
} from '../../api/generated/endpoints';
import { useStageLabel } from '../../components/event/useStageLabel';
import { ListRow } from '../../components/ui';
import { useOwnOutboxEntries } from '../../hooks/useOwnOutboxEntries';
import { joinDetails } from '../../utils/format';
import type { ConsoleEntryProps } from '../console/event/types';

export function getEntryCounts({ timeCount, missingCount }: StageProgress) {
  return { timeCount, total: timeCount + missingCount };
}

export function TimingConsoleRow({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('timing');
  const navigation = useNavigation();
  const getStageLabel = useStageLabel();
  const stages = useGetEventProgressQuery({ eventId: event.id }).currentData?.stages ?? [];
  const stage = stages.find(({ stageId }) => stageId === event.currentStage?.id);
  const unsentEntries = useOwnOutboxEntries().filter((entry) =>
    stages.some(({ stageId }) => stageId === entry.stageId),
  );
  return (
    <ListRow
      icon="stopwatch-outline"
      title={t('title')}
      subtitle={
        stage && joinDetails(getStageLabel(stage.number), t('progress', getEntryCounts(stage)))
      }
      count={unsentEntries.length}
      onPress={() => navigation.navigate('ConsoleTiming', { eventId: event.id })}
    />
  );
}

export function PointsConsoleRow({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('timing');
  const navigation = useNavigation();
  const points = useGetPointsTableQuery({ eventId: event.id }).currentData?.points;
  return (
    <ListRow
      icon="trophy-outline"
      title={t('points.title')}
      subtitle={
        points &&
        (points.length > 0
          ? t('points.summary', { count: points.length, winnerPoints: points[0] })
          : t('points.none'))
      }
      onPress={() => navigation.navigate('PointsTable', { eventId: event.id })}
    />
  );
}
