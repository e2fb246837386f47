import { useTranslation } from 'react-i18next';

import { api, type EntryImportReport } from '../../../api/generated/endpoints';
import { showSuccessToast } from '../../../components/feedback/toast';
import { Header } from '../../../components/layout';
import { SpreadsheetImportScreen } from '../../../components/spreadsheet/SpreadsheetImportScreen';
import { ListGroup, ListRow, Text } from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppDispatch } from '../../../store/hooks';
import { useConsoleEvent } from '../useConsoleEvent';
import { EntryListPreview } from './EntryListPreview';

export function EntryListImportScreen({ route, navigation }: RootScreenProps<'EntryListImport'>) {
  const { t } = useTranslation('console');
  const { eventId } = route.params;
  const event = useConsoleEvent(eventId).currentData;
  const dispatch = useAppDispatch();

  function finishImport() {
    dispatch(api.util.invalidateTags(['competitors', 'categories']));
    showSuccessToast(t('entryImport.done'));
    navigation.goBack();
  }

  return (
    <SpreadsheetImportScreen<EntryImportReport>
      path={`/events/${eventId}/competitors/import`}
      header={<Header title={t('entryImport.title')} subtitle={event?.name} leading="close" />}
      columnGuide={<ColumnGuide />}
      describeCause={({ cause, value }) =>
        t(`entryImport.causes.${cause}`, { value, defaultValue: t('validation.invalid') })
      }
      countChanges={({ changes }) => changes.filter(({ action }) => action !== 'keep').length}
      getConfirmLabel={(count) => t('entryImport.confirm', { count })}
      renderPreview={(report, filePicker) => (
        <EntryListPreview report={report} header={filePicker} />
      )}
      onImported={finishImport}
    />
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
