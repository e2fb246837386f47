import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type TimeImportReport, type TimingSheet } from '../../../api/generated/endpoints';
import { showSuccessToast } from '../../../components/feedback/toast';
import { SpreadsheetImportScreen } from '../../../components/spreadsheet/SpreadsheetImportScreen';
import { ListGroup, ListRow } from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppDispatch } from '../../../store/hooks';
import { TimingSheetLoader } from '../TimingSheetLoader';
import { ImportPreview } from './ImportPreview';

export function TimeImportScreen({ route }: RootScreenProps<'TimeImport'>) {
  const { t } = useTranslation('timing');
  return (
    <TimingSheetLoader stageId={route.params.stageId} title={t('import.title')}>
      {(sheet, header) => <TimeImport sheet={sheet} header={header} />}
    </TimingSheetLoader>
  );
}

function TimeImport({ sheet, header }: { sheet: TimingSheet; header: ReactNode }) {
  const { t } = useTranslation('timing');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function finishImport({ changes }: TimeImportReport) {
    dispatch(api.util.invalidateTags(['timing', 'results', 'championship']));
    showSuccessToast(t('import.done', { count: changes.length }));
    navigation.goBack();
  }

  return (
    <SpreadsheetImportScreen<TimeImportReport>
      path={`/stages/${sheet.stageId}/times/import`}
      getImportQuery={({ checksum }) => `checksum=${checksum}`}
      header={header}
      columnGuide={<ColumnGuide />}
      describeCause={({ cause, value }) =>
        t(`import.causes.${cause}`, { value, defaultValue: t('import.unreadable') })
      }
      countChanges={({ changes }) => changes.length}
      getConfirmLabel={(count) =>
        count > 0 ? t('import.confirm', { count }) : t('import.nothing')
      }
      renderPreview={(report, filePicker) => (
        <ImportPreview sheet={sheet} report={report} header={filePicker} />
      )}
      onImported={finishImport}
    />
  );
}

function ColumnGuide() {
  const { t } = useTranslation('timing');
  return (
    <ListGroup title={t('import.columns.title')}>
      {(['raceNumber', 'time', 'clock', 'penalty'] as const).map((column) => (
        <ListRow
          key={column}
          title={t(`import.columns.${column}.name`)}
          subtitle={t(`import.columns.${column}.rule`)}
        />
      ))}
    </ListGroup>
  );
}
