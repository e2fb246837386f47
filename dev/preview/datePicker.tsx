import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import type { DatePickerAdapter, DatePickerProps } from '../../src/adapters/datePicker';
import { fonts } from '../../src/theme';

function BrowserPicker(props: DatePickerProps) {
  const { mode, label, value, minimumDate, maximumDate, isDark, onChange } = props;
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  return (
    <input
      type={mode}
      aria-label={label}
      data-testid="date-picker"
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={({ target }) => target.value && onChange(parse(target.value, pattern, value))}
      style={{
        font: `19px ${fonts.medium}`,
        padding: 14,
        border: '1px solid gray',
        borderRadius: 12,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

export const datePicker: DatePickerAdapter = { presentation: 'inline', Picker: BrowserPicker };
