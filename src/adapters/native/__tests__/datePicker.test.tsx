import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePicker } from '../datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const nativePicker = jest.mocked(isAndroid ? DateTimePickerAndroid.open : DateTimePicker);
const props = {
  mode: 'date' as const,
  label: 'Birth date',
  value: new Date(1990, 4, 2),
  maximumDate: new Date(2009, 3, 17),
  isDark: true,
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

it('passes the mode, value and limit to the native picker', () => {
  render(<datePicker.Picker {...props} />);

  expect(nativePicker.mock.calls[0]?.[0]).toMatchObject({
    mode: 'date',
    value: props.value,
    maximumDate: props.maximumDate,
  });
});

it('reports the chosen date without the native event', () => {
  const chosenDate = new Date(1991, 0, 1);
  render(<datePicker.Picker {...props} />);

  const nativeEvent = { timestamp: chosenDate.getTime(), utcOffset: 0 };
  nativePicker.mock.calls[0]?.[0].onValueChange?.({ nativeEvent }, chosenDate);

  expect(props.onChange).toHaveBeenCalledWith(chosenDate);
});

it('opens a dialog once on Android, however often it renders, and never on iOS', () => {
  const { rerender } = render(<datePicker.Picker {...props} />);

  rerender(<datePicker.Picker {...props} onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
