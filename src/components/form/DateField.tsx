import { clamp } from 'date-fns/clamp';
import { format } from 'date-fns/format';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '../../adapters/datePicker';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme';
import { parseCalendarDate, toCalendarDate } from '../../utils/format';
import { Button, Sheet } from '../ui';
import { PickerTrigger } from './PickerTrigger';
import { useField, type FieldProps } from './useField';

const DEFAULT_TIME = '09:00';
// No time zone changes its offset on this day, so every clock time exists on it.
const TIME_REFERENCE_DATE = '2001-01-10';

function PickerPrompt(props: Omit<DatePickerProps, 'isDark'>) {
  const { t } = useTranslation('ui');
  const { isDark } = useTheme();
  const { presentation, Picker } = useAdapters().datePicker;
  const [draft, setDraft] = useState(props.value);

  if (presentation === 'dialog') return <Picker {...props} isDark={isDark} />;
  return (
    <Sheet
      visible
      title={props.label}
      onClose={props.onDismiss}
      footer={<Button label={t('done')} onPress={() => props.onChange(draft)} />}
    >
      <Picker {...props} isDark={isDark} value={draft} onChange={setDraft} />
    </Sheet>
  );
}

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  minimumDate?: string;
  maximumDate?: string;
  /** Where the picker opens while the field is empty. Defaults to today. */
  initialDate?: string;
}

/** Holds a `YYYY-MM-DD` calendar date, the form that its date props also take. */
export function DateField<Values extends FieldValues>({
  minimumDate,
  maximumDate,
  initialDate,
  ...props
}: DateFieldProps<Values>) {
  const { t } = useTranslation('ui');
  const formatters = useFormatters();
  const { value, setValue, markTouched, frameProps } = useField(props);
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const start = parseCalendarDate(minimumDate || '1900-01-01');
  const end = parseCalendarDate(maximumDate || '2100-12-31');

  function openPicker() {
    const date = parseCalendarDate(value || initialDate || toCalendarDate(new Date()));
    setOpenedAt(clamp(date, { start, end }));
  }

  return (
    <>
      <PickerTrigger
        {...frameProps}
        valueText={value ? formatters.date(value, 'medium') : undefined}
        placeholder={t('field.chooseDate')}
        icon="calendar-outline"
        onPress={openPicker}
      />
      {openedAt && (
        <PickerPrompt
          mode="date"
          label={props.label}
          value={openedAt}
          minimumDate={start}
          maximumDate={end}
          onChange={(date) => {
            setOpenedAt(null);
            setValue(toCalendarDate(date));
            markTouched();
          }}
          onDismiss={() => setOpenedAt(null)}
        />
      )}
    </>
  );
}

/** Holds an `HH:mm` clock time. */
export function TimeField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation('ui');
  const { value, setValue, markTouched, frameProps } = useField(props);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerTrigger
        {...frameProps}
        valueText={value || undefined}
        placeholder={t('field.chooseTime')}
        icon="time-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerPrompt
          mode="time"
          label={props.label}
          value={new Date(`${TIME_REFERENCE_DATE}T${value || DEFAULT_TIME}`)}
          onChange={(time) => {
            setIsOpen(false);
            setValue(format(time, 'HH:mm'));
            markTouched();
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
