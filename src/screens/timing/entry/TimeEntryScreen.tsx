import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { TimingSheet } from '../../../api/generated/endpoints';
import { Screen, useBottomInset } from '../../../components/layout';
import { UnsavedChangesGuard } from '../../../components/layout/UnsavedChangesGuard';
import { Button, EmptyState, ListGroup, SegmentedControl } from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';
import { createStyles, spacing } from '../../../theme';
import { NoCompetitors } from '../NoCompetitors';
import { OutboxStatus } from '../OutboxStatus';
import { TimingRowItem } from '../TimingRowItem';
import { TimingSheetLoader } from '../TimingSheetLoader';
import { useTimingRows } from '../useTimingRows';
import { EntryConfirmation } from './EntryConfirmation';
import { EntryDisplay } from './EntryDisplay';
import { Keypad } from './Keypad';
import { MissingCompetitors } from './MissingCompetitors';
import { TimeEntrySkeleton } from './TimeEntrySkeleton';
import { useTimeEntry } from './useTimeEntry';

export function TimeEntryScreen({ route }: RootScreenProps<'TimeEntry'>) {
  const { t } = useTranslation(['timing', 'results']);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <TimingSheetLoader
      stageId={route.params.stageId}
      title={t('entry.title')}
      skeleton={<TimeEntrySkeleton />}
    >
      {(sheet, header) => (
        <Screen header={header} hasOfflineBanner={sheet.status !== 'provisional'}>
          {sheet.status === 'provisional' ? (
            <TimeEntryForm sheet={sheet} initialRaceNumber={route.params.raceNumber} />
          ) : (
            <>
              <OutboxStatus sheet={sheet} />
              <EmptyState
                icon="lock-closed-outline"
                tone="neutral"
                title={t(`results:stageStatus.${sheet.status}`)}
                message={t(`errors.stage_${sheet.status}`)}
              />
            </>
          )}
        </Screen>
      )}
    </TimingSheetLoader>
  );
}

interface TimeEntryFormProps {
  sheet: TimingSheet;
  initialRaceNumber: number | undefined;
}

function TimeEntryForm({ sheet, initialRaceNumber }: TimeEntryFormProps) {
  const { t } = useTranslation(['timing', 'results']);
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { rows, missingRows } = useTimingRows(sheet);
  const entry = useTimeEntry(sheet, rows, initialRaceNumber);
  const { draft, unconfirmed, recentRows } = entry;

  if (rows.length === 0) return <NoCompetitors eventId={sheet.eventId} />;
  return (
    <>
      <OutboxStatus sheet={sheet} isOfflineShown />
      <ScrollView contentContainerStyle={styles.content}>
        <EntryDisplay entry={entry} timeZone={sheet.timeZone} />
        <MissingCompetitors rows={missingRows} onSelect={entry.selectRaceNumber} />
        <SegmentedControl
          options={(['duration', 'clock'] as const).map((value) => ({
            value,
            label: t(`entry.mode.${value}`),
          }))}
          value={entry.mode}
          onChange={entry.selectMode}
        />
        {recentRows.length > 0 && (
          <ListGroup>
            {recentRows.map((row) => (
              <TimingRowItem
                key={row.competitorId}
                row={row}
                sheet={sheet}
                onPress={() => entry.selectRaceNumber(row.raceNumber)}
              />
            ))}
          </ListGroup>
        )}
      </ScrollView>
      <View style={[styles.controls, { paddingBottom: bottomInset + spacing.sm }]}>
        <View style={styles.statuses}>
          {(['dnf', 'dns', 'dsq'] as const).map((status) => (
            <Button
              key={status}
              variant="secondary"
              size="small"
              label={t(`results:statusCode.${status}`)}
              accessibilityLabel={t(`results:status.${status}`)}
              disabled={!entry.row}
              onPress={() => entry.submitResult(status)}
              style={styles.status}
            />
          ))}
        </View>
        <Keypad onPress={entry.pressKey} />
        <Button
          label={t(draft.field === 'time' ? 'entry.save' : 'entry.next')}
          onPress={entry.advanceEntry}
        />
      </View>
      {unconfirmed && (
        <EntryConfirmation
          submission={unconfirmed}
          onConfirm={() => entry.queueSubmission(unconfirmed)}
          onCancel={entry.dismissConfirmation}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={draft.time !== ''} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  controls: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  statuses: { flexDirection: 'row', gap: 6 },
  status: { flex: 1 },
}));
