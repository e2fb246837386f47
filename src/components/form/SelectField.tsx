import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { OptionSheet, type Option } from './OptionSheet';
import { PickerTrigger } from './PickerTrigger';
import { useField, type FieldProps } from './useField';

interface PresetSelectProps<Values extends FieldValues> extends FieldProps<Values> {
  placeholder?: string;
  /** Adds a first option with this label, which sets the field to null. */
  emptyLabel?: string;
}

export function SelectField<Values extends FieldValues>({
  options,
  placeholder,
  emptyLabel,
  ...props
}: PresetSelectProps<Values> & { options: readonly Option[] }) {
  const { t } = useTranslation('ui');
  const { value, setValue, markTouched, frameProps } = useField(props);
  const [isOpen, setIsOpen] = useState(false);
  const allOptions = emptyLabel ? [{ value: null, label: emptyLabel }, ...options] : options;
  return (
    <>
      <PickerTrigger
        {...frameProps}
        valueText={allOptions.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('field.choose')}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={props.label}
        options={allOptions}
        value={value}
        onSelect={setValue}
        onClose={() => {
          setIsOpen(false);
          markTouched();
        }}
      />
    </>
  );
}

/** Holds an ISO 3166-1 alpha-2 code. */
export function CountryField<Values extends FieldValues>(props: PresetSelectProps<Values>) {
  const { i18n } = useTranslation();
  const { countryNames } = useFormatters();
  const options = useMemo(() => {
    const collator = new Intl.Collator(i18n.language);
    return Object.entries(countryNames)
      .map(([value, label]) => ({ value, label }))
      .sort((first, second) => collator.compare(first.label, second.label));
  }, [countryNames, i18n.language]);
  return <SelectField {...props} options={options} />;
}

function createTimeZoneOption(timeZone: string): Option {
  const [city = timeZone, ...regions] = timeZone.replaceAll('_', ' ').split('/').reverse();
  return { value: timeZone, label: city, description: regions.join(', ') };
}

/** Holds an IANA name. The current value is listed first, also when it is a legacy alias. */
export function TimeZoneField<Values extends FieldValues>(props: PresetSelectProps<Values>) {
  const { value } = useField(props);
  const options = useMemo(
    () => [...new Set<string>([value || 'UTC', 'UTC', ...timeZoneNames])].map(createTimeZoneOption),
    [value],
  );
  return <SelectField {...props} options={options} />;
}
