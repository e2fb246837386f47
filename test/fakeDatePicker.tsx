import { parse } from 'date-fns/parse';
import { TextInput } from 'react-native';

import type { DatePickerAdapter, DatePickerProps } from '../src/adapters/datePicker';

/** Confirms a value on `fireEvent.changeText(screen.getByTestId('date-picker'), '2027-04-17')`. */
function FakePicker({ mode, value, onChange }: DatePickerProps) {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  return (
    <TextInput
      testID="date-picker"
      onChangeText={(text) => onChange(parse(text, pattern, value))}
    />
  );
}

export const fakeDatePicker: DatePickerAdapter = { presentation: 'dialog', Picker: FakePicker };
