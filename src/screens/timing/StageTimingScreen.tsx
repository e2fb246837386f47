import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TimingSheet } from '../../api/generated/endpoints';
import { useStageLabel } from '../../components/event/useStageLabel';
import { Screen, ScrollContent } from '../../components/layout';
import { ExportButton } from '../../components/results/ExportButton';
import { StageStatusBadge } from '../../components/results/StageStatusBadge';
import { Button, Card, ListGroup, ListRow, ProgressBar, Stat, Text } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { LockedStageNotice } from './LockedStageNotice';
import { OutboxStatus } from './OutboxStatus';
import { StageStatusActions } from './StageStatusActions';
import { TimingSheetLoader } from './TimingSheetLoader';
import { useTimingRows } from './useTimingRows';

export function StageTimingScreen({ route }: RootScreenProps<'StageTiming'>) {
  const { t } = useTranslation('timing');
  const { stageId } = route.params;
  const getStageLabel = useStageLabel();
  return (
    <TimingSheetLoader
      stageId={stageId}
      title={t('stage.title')}
      renderTrailing={({ number, name }) => (
        <ExportButton
          path={`/stages/${stageId}/results`}
          nameParts={[getStageLabel(number), name]}
        />
      )}
    >
      {(sheet, header) => (
        <Screen header={header}>
          <OutboxStatus sheet={sheet} />
          <StageOverview sheet={sheet} />
        </Screen>
      )}
    </TimingSheetLoader>
  );
}

function StageOverview({ sheet }: { sheet: TimingSheet }) {
  const { t } = useTranslation('timing');
  const navigation = useNavigation();
  const { rows, missingRows } = useTimingRows(sheet);
  const { stageId, status } = sheet;
  const isEditable = status === 'provisional';
  const timeCount = rows.filter((row) => row.status !== null).length;
  const finishedCount = rows.filter((row) => row.status === 'finished').length;
  const starterCount = rows.filter(({ startAt }) => startAt).length;
  const total = timeCount + missingRows.length;
  const progressLabel = t('progress', { timeCount, total });

  return (
    <ScrollContent>
      <Card style={styles.summary}>
        <View style={styles.heading}>
          <Text variant="bodyStrong">{progressLabel}</Text>
          <StageStatusBadge status={status} />
        </View>
        <ProgressBar progress={total > 0 ? timeCount / total : 0} label={progressLabel} />
        <View style={styles.stats}>
          <Stat label={t('stage.finished')} value={finishedCount} />
          <Stat label={t('stage.out')} value={timeCount - finishedCount} />
          <Stat label={t('stage.missing')} value={missingRows.length} />
        </View>
        {isEditable && (
          <Button
            icon="keypad"
            label={t('entry.title')}
            onPress={() => navigation.navigate('TimeEntry', { stageId })}
          />
        )}
      </Card>
      <LockedStageNotice status={status} />
      <ListGroup>
        <ListRow
          icon="flag-outline"
          title={t('sheet.title')}
          subtitle={t('sheet.subtitle')}
          onPress={() => navigation.navigate('TimingSheet', { stageId })}
        />
        <ListRow
          icon="list-outline"
          title={t('startList.title')}
          subtitle={
            starterCount > 0
              ? t('startList.starterCount', { count: starterCount })
              : t('startList.none')
          }
          onPress={() => navigation.navigate('StartListEditor', { stageId })}
        />
        {isEditable && (
          <ListRow
            icon="document-attach-outline"
            title={t('import.title')}
            subtitle={t('import.subtitle')}
            onPress={() => navigation.navigate('TimeImport', { stageId })}
          />
        )}
        <ListRow
          icon="time-outline"
          title={t('log.title')}
          subtitle={t('log.subtitle')}
          onPress={() => navigation.navigate('TimingLog', { stageId })}
        />
      </ListGroup>
      <StageStatusActions sheet={sheet} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stats: { flexDirection: 'row', gap: spacing.sm },
});
