import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { showSuccessToast } from '../../../components/feedback/toast';
import { Header, Screen, ScrollContent } from '../../../components/layout';
import { PickerTarget } from '../../../components/media/PickerTarget';
import { UploadProgress } from '../../../components/media/UploadProgress';
import { ImportProblems } from '../../../components/spreadsheet/ImportProblems';
import { Button, ListGroup, ListRow, Text } from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';
import { useConsoleEvent } from '../useConsoleEvent';
import { EntryListPreview } from './EntryListPreview';
import { useEntryListImport } from './useEntryListImport';

export function EntryListImportScreen({ route, navigation }: RootScreenProps<'EntryListImport'>) {
  const { t } = useTranslation('console');
  const { eventId } = route.params;
  const event = useConsoleEvent(eventId).currentData;
  const { preview, chooseFile, importFile, isUploading, progress, cancelUpload } =
    useEntryListImport(eventId, () => {
      showSuccessToast(t('entryImport.done'));
      navigation.goBack();
    });
  const header = <Header title={t('entryImport.title')} subtitle={event?.name} leading="close" />;
  const filePicker = isUploading ? (
    <UploadProgress progress={progress} onCancel={cancelUpload} />
  ) : (
    <PickerTarget
      icon="document-attach-outline"
      title={t(preview ? 'entryImport.chooseAnother' : 'entryImport.choose')}
      description={preview?.file.name ?? t('entryImport.formats')}
      onPress={chooseFile}
    />
  );

  if (!preview || preview.report.problems.length > 0) {
    return (
      <Screen header={header}>
        <ScrollContent>
          {filePicker}
          {preview && (
            <ImportProblems
              problems={preview.report.problems}
              describeCause={({ cause, value }) =>
                t(`entryImport.causes.${cause}`, { value, defaultValue: t('validation.invalid') })
              }
            />
          )}
          <ColumnGuide />
        </ScrollContent>
      </Screen>
    );
  }

  const changeCount = preview.report.changes.filter(({ action }) => action !== 'keep').length;
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('entryImport.confirm', { count: changeCount })}
          disabled={changeCount === 0}
          isLoading={isUploading}
          onPress={() => importFile(preview.file)}
          style={styles.confirm}
        />
      }
    >
      <EntryListPreview report={preview.report} header={filePicker} />
    </Screen>
  );
}

function ColumnGuide() {
  const { t } = useTranslation('console');
  return (
    <>
      <ListGroup title={t('entryImport.columns')}>
        <ListRow title={t('entryImport.requiredColumns')} subtitle={t('entryImport.required')} />
        <ListRow title={t('entryImport.categoryColumn')} subtitle={t('entryImport.categoryRule')} />
        <ListRow title={t('entryImport.optionalColumns')} subtitle={t('entryImport.optional')} />
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t('entryImport.explanation')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ confirm: { flex: 1 } });
