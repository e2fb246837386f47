import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PickedFile } from '../../../adapters/filePicker';
import { getErrorCode } from '../../../api/errors';
import { api, type TimeImportReport, type TimingSheet } from '../../../api/generated/endpoints';
import { showErrorToast, showSuccessToast } from '../../../components/feedback/toast';
import { Screen } from '../../../components/layout';
import { PickerTarget } from '../../../components/media/PickerTarget';
import { UploadProgress } from '../../../components/media/UploadProgress';
import { ImportProblems } from '../../../components/spreadsheet/ImportProblems';
import { Button, ListGroup, ListRow } from '../../../components/ui';
import { useFilePicker } from '../../../hooks/useFilePicker';
import { useUpload } from '../../../hooks/useUpload';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppDispatch } from '../../../store/hooks';
import { TimingSheetLoader } from '../TimingSheetLoader';
import { ImportPreview } from './ImportPreview';

const OUTDATED_PREVIEW_CODES = ['import_outdated', 'invalid_timing_file'];

interface Preview {
  file: PickedFile;
  report: TimeImportReport;
}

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
  const { pickDocument } = useFilePicker();
  const { startUpload, cancelUpload, isUploading, progress } = useUpload();
  const [preview, setPreview] = useState<Preview>();
  const path = `/stages/${sheet.stageId}/times/import`;

  function previewFile(file: PickedFile) {
    const onSuccess = (report: TimeImportReport) => setPreview({ file, report });
    void startUpload({ path: `${path}?dryRun=true`, file, onSuccess });
  }

  async function chooseFile() {
    const file = await pickDocument('*/*');
    if (file) previewFile(file);
  }

  function importFile({ file, report }: Preview) {
    void startUpload({
      path: `${path}?checksum=${report.checksum}`,
      file,
      onSuccess: ({ changes }: TimeImportReport) => {
        dispatch(api.util.invalidateTags(['timing', 'results', 'championship']));
        showSuccessToast(t('import.done', { count: changes.length }));
        navigation.goBack();
      },
      onRefusal: (error) => {
        showErrorToast(error);
        if (OUTDATED_PREVIEW_CODES.includes(getErrorCode(error) ?? '')) previewFile(file);
      },
    });
  }

  const filePicker = isUploading ? (
    <UploadProgress progress={progress} onCancel={cancelUpload} />
  ) : (
    <PickerTarget
      icon="document-attach-outline"
      title={t(preview ? 'import.chooseAnother' : 'import.choose')}
      description={preview?.file.name ?? t('import.formats')}
      onPress={chooseFile}
    />
  );

  if (!preview || preview.report.problems.length > 0) {
    return (
      <Screen header={header} isScrollable>
        {filePicker}
        {preview && (
          <ImportProblems
            problems={preview.report.problems}
            describeCause={({ cause, value }) =>
              t(`import.causes.${cause}`, { value, defaultValue: t('import.unreadable') })
            }
          />
        )}
        <ListGroup title={t('import.columns.title')}>
          {(['raceNumber', 'time', 'clock', 'penalty'] as const).map((column) => (
            <ListRow
              key={column}
              title={t(`import.columns.${column}.name`)}
              subtitle={t(`import.columns.${column}.rule`)}
            />
          ))}
        </ListGroup>
      </Screen>
    );
  }

  const changeCount = preview.report.changes.length;
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={
            changeCount > 0 ? t('import.confirm', { count: changeCount }) : t('import.nothing')
          }
          disabled={changeCount === 0}
          isLoading={isUploading}
          onPress={() => importFile(preview)}
          style={styles.confirm}
        />
      }
    >
      <ImportPreview sheet={sheet} report={preview.report} header={filePicker} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  confirm: { flex: 1 },
});
