import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TimeImportReport, TimeValue, TimingSheet } from '../../../api/generated/endpoints';
import { FullWidthRow } from '../../../components/layout/FullWidthRow';
import { formatPenalty } from '../../../components/results/formatPenalty';
import { Card, Icon, ListRow, Notice, NumberPlate, Stat } from '../../../components/ui';
import { spacing } from '../../../theme';
import { findTypicalTimeMs, isOutlier } from '../../../utils/timeEntry';
import { useTimeText } from '../useTimeText';
import { ValueChange } from '../ValueChange';

interface ImportPreviewProps {
  sheet: TimingSheet;
  report: TimeImportReport;
  header: ReactNode;
}

export function ImportPreview({ sheet, report, header }: ImportPreviewProps) {
  const { t } = useTranslation('timing');
  const getTimeText = useTimeText();
  const { changes, unchangedCount, skippedCount, ignoredHeaders } = report;
  const correctionCount = changes.filter(({ old }) => old).length;
  const colours = new Map(sheet.rows.map((row) => [row.competitorId, row.colour]));

  // A spreadsheet reads a typed "62:03" as 62 hours, which only the other times can reveal.
  const typicalMs = findTypicalTimeMs(
    [...sheet.rows, ...changes.map((change) => change.new)].flatMap(({ timeMs }) => timeMs ?? []),
  );
  const isUnusual = ({ timeMs }: TimeValue) => timeMs !== null && isOutlier(timeMs, typicalMs);
  const unusualChanges = changes.filter((change) => isUnusual(change.new));

  function describeValue(value: TimeValue): string {
    const time = getTimeText(value);
    return value.penaltyMs ? `${time} (${formatPenalty(value.penaltyMs)})` : time;
  }

  return (
    <FlashList
      data={[...unusualChanges, ...changes.filter((change) => !isUnusual(change.new))]}
      keyExtractor={({ competitorId }) => competitorId}
      renderItem={({ item }) => (
        <FullWidthRow>
          <ListRow
            leading={
              <NumberPlate raceNumber={item.raceNumber} color={colours.get(item.competitorId)} />
            }
            title={item.name}
            subtitle={t(isUnusual(item.new) ? 'import.unusualRow' : 'import.row', {
              row: item.row,
            })}
            trailing={
              <>
                {isUnusual(item.new) && <Icon name="warning" color="warningText" />}
                <ValueChange
                  oldValue={item.old && describeValue(item.old)}
                  newValue={describeValue(item.new)}
                />
              </>
            }
          />
        </FullWidthRow>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <Card style={styles.counts}>
            <Stat label={t('import.new')} value={changes.length - correctionCount} />
            <Stat label={t('import.changed')} value={correctionCount} />
            <Stat label={t('import.unchanged')} value={unchangedCount} />
          </Card>
          {unusualChanges.length > 0 && (
            <Notice message={t('import.unusual', { count: unusualChanges.length })} />
          )}
          {skippedCount > 0 && (
            <Notice tone="neutral" message={t('import.skipped', { count: skippedCount })} />
          )}
          {ignoredHeaders.length > 0 && (
            <Notice
              tone="neutral"
              message={t('import.ignored', { columns: ignoredHeaders.join(', ') })}
            />
          )}
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.lg },
  counts: { flexDirection: 'row', gap: spacing.sm },
});
