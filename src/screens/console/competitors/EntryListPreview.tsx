import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EntryAction, EntryChange, EntryImportReport } from '../../../api/generated/endpoints';
import { FullWidthRow } from '../../../components/layout/FullWidthRow';
import { Badge, Card, ListRow, Notice, NumberPlate, Stat, type Tone } from '../../../components/ui';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/format';

// Changes to existing competitors come first, because they replace data.
const ACTION_ORDER: EntryAction[] = ['update', 'create', 'keep'];
const actionTones: Record<EntryAction, Tone> = {
  create: 'accent',
  update: 'warning',
  keep: 'neutral',
};

interface EntryListPreviewProps {
  report: EntryImportReport;
  header: ReactNode;
}

export function EntryListPreview({ report, header }: EntryListPreviewProps) {
  const { t } = useTranslation('console');
  const { changes, newCategoryNames, ignoredHeaders } = report;
  const selectChanges = (action: EntryAction) =>
    changes.filter((change) => change.action === action);

  const summary = (
    <View style={styles.summary}>
      {header}
      <Card style={styles.counts}>
        {ACTION_ORDER.map((action) => (
          <Stat
            key={action}
            label={t(`entryImport.actions.${action}`)}
            value={selectChanges(action).length}
          />
        ))}
      </Card>
      {newCategoryNames.length > 0 && (
        <Notice
          tone="info"
          message={t('entryImport.newCategories', { names: newCategoryNames.join(', ') })}
        />
      )}
      {ignoredHeaders.length > 0 && (
        <Notice
          tone="neutral"
          message={t('entryImport.ignoredColumns', { names: ignoredHeaders.join(', ') })}
        />
      )}
    </View>
  );

  return (
    <FlashList
      data={ACTION_ORDER.flatMap(selectChanges)}
      keyExtractor={({ row }) => String(row)}
      renderItem={({ item }) => <ChangeRow change={item} />}
      ListHeaderComponent={summary}
    />
  );
}

function ChangeRow({ change }: { change: EntryChange }) {
  const { t } = useTranslation('console');
  const { action, previousName } = change;
  const fields = change.changedFields
    .map((name) => t(`fields.${name}`, { defaultValue: name }))
    .join(', ');
  return (
    <FullWidthRow>
      <ListRow
        leading={<NumberPlate raceNumber={change.raceNumber} color={change.categoryColour} />}
        title={change.name}
        subtitle={joinDetails(
          change.categoryName,
          fields && t('entryImport.changedFields', { fields }),
          previousName && t('entryImport.previousName', { name: previousName }),
        )}
        trailing={<Badge label={t(`entryImport.actions.${action}`)} tone={actionTones[action]} />}
      />
    </FullWidthRow>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.lg },
  counts: { flexDirection: 'row' },
});
