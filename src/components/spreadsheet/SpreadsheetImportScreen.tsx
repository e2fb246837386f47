import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportProblem } from '../../api/generated/endpoints';
import { Screen } from '../layout';
import { PickerTarget } from '../media/PickerTarget';
import { UploadProgress } from '../media/UploadProgress';
import { Button } from '../ui';
import { ImportProblems } from './ImportProblems';
import { type SpreadsheetImportOptions, useSpreadsheetImport } from './useSpreadsheetImport';

interface SpreadsheetImportScreenProps<Report> extends SpreadsheetImportOptions<Report> {
  header: ReactNode;
  /** Explains the expected columns, until a file without problems has been chosen. */
  columnGuide: ReactNode;
  describeCause: (problem: ImportProblem) => string;
  countChanges: (report: Report) => number;
  getConfirmLabel: (changeCount: number) => string;
  /** Renders the list of changes, with `filePicker` at its top. */
  renderPreview: (report: Report, filePicker: ReactNode) => ReactNode;
}

/** Takes a CSV or XLSX file, shows its problems or its changes, and imports it on confirmation. */
export function SpreadsheetImportScreen<Report extends { problems: ImportProblem[] }>(
  props: SpreadsheetImportScreenProps<Report>,
) {
  const { header, columnGuide, describeCause, countChanges, getConfirmLabel, renderPreview } =
    props;
  const { t } = useTranslation('console');
  const { preview, chooseFile, importFile, isUploading, progress, cancelUpload } =
    useSpreadsheetImport(props);

  const filePicker = isUploading ? (
    <UploadProgress progress={progress} onCancel={cancelUpload} />
  ) : (
    <PickerTarget
      icon="document-attach-outline"
      title={t(preview ? 'spreadsheet.chooseAnother' : 'spreadsheet.choose')}
      description={preview?.file.name ?? t('spreadsheet.formats')}
      onPress={chooseFile}
    />
  );

  if (!preview || preview.report.problems.length > 0) {
    return (
      <Screen header={header} isScrollable>
        {filePicker}
        {preview && (
          <ImportProblems problems={preview.report.problems} describeCause={describeCause} />
        )}
        {columnGuide}
      </Screen>
    );
  }

  const changeCount = countChanges(preview.report);
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={getConfirmLabel(changeCount)}
          disabled={changeCount === 0}
          isLoading={isUploading}
          onPress={importFile}
          style={styles.confirm}
        />
      }
    >
      {renderPreview(preview.report, filePicker)}
    </Screen>
  );
}

const styles = StyleSheet.create({ confirm: { flex: 1 } });
