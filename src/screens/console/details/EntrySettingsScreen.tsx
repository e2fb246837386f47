import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useUpdateEventMutation, type EventRead } from '../../../api/generated/endpoints';
import { MAX_MULTILINE_TEXT_LENGTH } from '../../../api/limits';
import {
  FieldRow,
  MoneyField,
  SelectField,
  SwitchField,
  TextField,
} from '../../../components/form';
import type { RootScreenProps } from '../../../navigation/types';
import { EditorLoader } from '../editing/EditorLoader';
import { EditorScreen } from '../editing/EditorScreen';
import { money, toMoneyValue } from '../editing/rules';
import { useEditor } from '../editing/useEditor';
import { useConsoleEvent } from '../useConsoleEvent';
import { CURRENCY_CODES } from './currencies';

const schema = z.object({
  registrationOpen: z.boolean(),
  entryFee: money,
  currency: z.string(),
  paymentInstructions: z.string(),
});

export function EntrySettingsScreen({ route }: RootScreenProps<'EntrySettings'>) {
  const { t } = useTranslation('console');
  const query = useConsoleEvent(route.params.eventId);
  return (
    <EditorLoader title={t('entrySettings.title')} query={query}>
      {(event) => <EntrySettingsForm event={event} />}
    </EditorLoader>
  );
}

function EntrySettingsForm({ event }: { event: EventRead }) {
  const { t } = useTranslation('console');
  const [updateEvent] = useUpdateEventMutation();
  const { id: eventId, version } = event;
  const { editor, control } = useEditor({
    schema,
    savedValues: {
      registrationOpen: event.registrationOpen,
      entryFee: toMoneyValue(event.entryFee),
      currency: event.currency,
      paymentInstructions: event.paymentInstructions,
    },
    version,
    save: (values) => updateEvent({ eventId, eventUpdate: { ...values, version } }).unwrap(),
  });
  const currency = useWatch({ control, name: 'currency' });
  const currencyCodes = [...new Set([event.currency, ...CURRENCY_CODES])];

  return (
    <EditorScreen editor={editor} title={t('entrySettings.title')} subtitle={event.name}>
      <SwitchField
        control={control}
        name="registrationOpen"
        label={t('fields.registrationOpen')}
        hint={t('entrySettings.openHint')}
      />
      <FieldRow>
        <MoneyField
          control={control}
          name="entryFee"
          label={t('fields.entryFee')}
          placeholder={t('free')}
          currency={currency}
        />
        <SelectField
          control={control}
          name="currency"
          label={t('fields.currency')}
          options={currencyCodes.map((code) => ({ value: code, label: code }))}
        />
      </FieldRow>
      <TextField
        control={control}
        name="paymentInstructions"
        label={t('fields.paymentInstructions')}
        hint={t('entrySettings.instructionsHint')}
        multiline
        maxLength={MAX_MULTILINE_TEXT_LENGTH}
      />
    </EditorScreen>
  );
}
