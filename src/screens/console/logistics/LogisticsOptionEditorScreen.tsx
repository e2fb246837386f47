import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import {
  useCreateLogisticsOptionMutation,
  useDeleteLogisticsOptionMutation,
  useListLogisticsOptionsQuery,
  useUpdateLogisticsOptionMutation,
  type LogisticsOptionRead,
} from '../../../api/generated/endpoints';
import { MAX_MULTILINE_TEXT_LENGTH, MAX_NAME_LENGTH } from '../../../api/limits';
import { MoneyField, TextField } from '../../../components/form';
import type { RootScreenProps } from '../../../navigation/types';
import { DeleteButton } from '../editing/DeleteButton';
import { EditorScreen } from '../editing/EditorScreen';
import { EventItemLoader, type EventItemFormProps } from '../editing/EventItemLoader';
import { money, requiredText, toMoneyValue } from '../editing/rules';
import { useEditor } from '../editing/useEditor';

const schema = z.object({ name: requiredText, description: z.string(), price: money });

export function LogisticsOptionEditorScreen({ route }: RootScreenProps<'LogisticsOptionEditor'>) {
  const { t } = useTranslation('console');
  const { eventId, optionId } = route.params;
  const listQuery = useListLogisticsOptionsQuery({ eventId });
  const title = t(optionId ? 'logistics.edit' : 'logistics.newTitle');
  return (
    <EventItemLoader title={title} eventId={eventId} listQuery={listQuery} itemId={optionId}>
      {(props) => <OptionForm {...props} />}
    </EventItemLoader>
  );
}

function OptionForm({ title, event, item: option }: EventItemFormProps<LogisticsOptionRead>) {
  const { t } = useTranslation('console');
  const [createOption] = useCreateLogisticsOptionMutation();
  const [updateOption] = useUpdateLogisticsOptionMutation();
  const [deleteOption] = useDeleteLogisticsOptionMutation();
  const version = option?.version;
  const { editor, control } = useEditor({
    schema,
    savedValues: {
      name: option?.name ?? '',
      description: option?.description ?? '',
      price: toMoneyValue(option?.price),
    },
    version,
    save: (values, newId) =>
      option
        ? updateOption({
            optionId: option.id,
            logisticsOptionUpdate: { ...values, version },
          }).unwrap()
        : createOption({
            eventId: event.id,
            logisticsOptionCreate: { ...values, id: newId },
          }).unwrap(),
  });

  return (
    <EditorScreen editor={editor} title={title} subtitle={event.name}>
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('logistics.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <MoneyField
        control={control}
        name="price"
        label={t('fields.price')}
        placeholder={t('free')}
        currency={event.currency}
      />
      <TextField
        control={control}
        name="description"
        label={t('fields.description')}
        multiline
        maxLength={MAX_MULTILINE_TEXT_LENGTH}
      />
      {option && (
        <DeleteButton
          kind="option"
          name={option.name}
          onDelete={() => deleteOption({ optionId: option.id, version }).unwrap()}
        />
      )}
    </EditorScreen>
  );
}
