import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeleteStageTimeMutation, type TimingSheet } from '../../../api/generated/endpoints';
import { showErrorToast } from '../../../components/feedback/toast';
import { Screen, ScrollContent } from '../../../components/layout';
import { formatPenalty } from '../../../components/results/formatPenalty';
import {
  Button,
  Card,
  ConfirmDialog,
  EmptyState,
  NumberPlate,
  Stat,
  Text,
} from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { LockedStageNotice } from '../LockedStageNotice';
import { OutboxStatus } from '../OutboxStatus';
import { TimingSheetLoader } from '../TimingSheetLoader';
import { useTimeText } from '../useTimeText';
import { useTimingRows, type TimingRow } from '../useTimingRows';
import { PenaltyList } from './PenaltyList';

export function CompetitorTimingScreen({ route }: RootScreenProps<'CompetitorTiming'>) {
  const { t } = useTranslation('timing');
  const { stageId, competitorId } = route.params;
  return (
    <TimingSheetLoader stageId={stageId} title={t('competitor.title')}>
      {(sheet, header) => (
        <Screen header={header}>
          <OutboxStatus sheet={sheet} />
          <CompetitorTiming sheet={sheet} competitorId={competitorId} />
        </Screen>
      )}
    </TimingSheetLoader>
  );
}

function CompetitorTiming({ sheet, competitorId }: { sheet: TimingSheet; competitorId: string }) {
  const { t } = useTranslation();
  const row = useTimingRows(sheet).rows.find((other) => other.competitorId === competitorId);
  if (!row) {
    return <EmptyState icon="search" title={t('notFound.title')} message={t('notFound.message')} />;
  }
  return (
    <ScrollContent>
      <TimeCard sheet={sheet} row={row} />
      <LockedStageNotice status={sheet.status} />
      <PenaltyList sheet={sheet} competitorId={competitorId} />
    </ScrollContent>
  );
}

function TimeCard({ sheet: { stageId, status }, row }: { sheet: TimingSheet; row: TimingRow }) {
  const { t } = useTranslation('timing');
  const navigation = useNavigation();
  const getTimeText = useTimeText();
  const [deleteStageTime, { isLoading }] = useDeleteStageTimeMutation();
  // The row as it was when the question opened, so that a newer time is never removed unseen.
  const [rowToClear, setRowToClear] = useState<TimingRow>();
  const { raceNumber, timeMs, penaltyMs, authorName, isWaiting } = row;

  async function removeTime({ competitorId, version }: TimingRow) {
    const { error } = await deleteStageTime({ stageId, competitorId, version });
    setRowToClear(undefined);
    if (error) showErrorToast(error);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <NumberPlate raceNumber={raceNumber} color={row.colour} size="large" />
        <View style={styles.fill}>
          <Text variant="heading">{row.name}</Text>
          {(isWaiting || authorName) && (
            <Text variant="caption" color="textSecondary">
              {isWaiting ? t('competitor.waiting') : t('competitor.enteredBy', { authorName })}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.row}>
        <Stat label={t('competitor.time')} value={getTimeText(row)} />
        <Stat label={t('competitor.penalty')} value={penaltyMs ? formatPenalty(penaltyMs) : '–'} />
        <Stat
          label={t('competitor.total')}
          value={getTimeText({ status: row.status, timeMs: timeMs && timeMs + penaltyMs })}
        />
      </View>
      {status === 'provisional' && (
        <View style={styles.row}>
          <Button
            label={t(row.status ? 'competitor.correct' : 'competitor.enter')}
            onPress={() => navigation.navigate('TimeEntry', { stageId, raceNumber })}
            style={styles.fill}
          />
          {row.status && !isWaiting && (
            <Button
              variant="dangerOutline"
              label={t('competitor.remove.action')}
              onPress={() => setRowToClear(row)}
            />
          )}
        </View>
      )}
      {rowToClear && (
        <ConfirmDialog
          visible
          isDestructive
          title={t('competitor.remove.title', { time: getTimeText(rowToClear) })}
          message={t('competitor.remove.message', { name: row.name })}
          confirmLabel={t('competitor.remove.confirm')}
          isLoading={isLoading}
          onConfirm={() => void removeTime(rowToClear)}
          onCancel={() => setRowToClear(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
