import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { createFormControl, useForm, type Control } from 'react-hook-form';

import { renderWithProviders } from '../../../../test/render';
import {
  ColorField,
  CountryField,
  DateField,
  MoneyField,
  NumberField,
  TextField,
  TimeField,
  TimeZoneField,
} from '..';

type Values = { field: string | number | null };
type BoundProps = { control: Control<Values>; name: 'field'; label: string };

async function renderField(
  createField: (props: BoundProps) => ReactElement,
  initialValue: Values['field'] = '',
) {
  const form = createFormControl<Values>({ defaultValues: { field: initialValue } });
  function Form() {
    const { control } = useForm({ formControl: form.formControl });
    return createField({ control, name: 'field', label: 'Field' });
  }
  await renderWithProviders(<Form />);
  return form;
}

function enterText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Field'), text);
}

function openPicker() {
  fireEvent.press(screen.getByRole('button', { name: 'Field' }));
}

it('shows the error beside its field', async () => {
  const form = await renderField((props) => <TextField {...props} />);

  act(() => form.setError('field', { message: 'Enter your name.' }));

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter your name\./);
});

it('reads a decimal comma as a number', async () => {
  const form = await renderField((props) => <NumberField {...props} isDecimal />, null);

  enterText('12,5');

  expect(form.getValues('field')).toBe(12.5);
});

it('keeps an unfinished decimal as typed', async () => {
  await renderField((props) => <NumberField {...props} isDecimal />, null);

  enterText('12.');

  expect(screen.getByLabelText('Field')).toHaveDisplayValue('12.');
});

it('holds null after a number is cleared', async () => {
  const form = await renderField((props) => <NumberField {...props} />, 7);

  enterText('');

  expect(form.getValues('field')).toBeNull();
});

it('holds money as a decimal string', async () => {
  const form = await renderField((props) => <MoneyField {...props} currency="EUR" />);

  enterText('450,50');

  expect(form.getValues('field')).toBe('450.50');
});

it('holds the code of a country found by name', async () => {
  const form = await renderField((props) => <CountryField {...props} />);

  openPicker();
  fireEvent.changeText(screen.getByLabelText('Search'), 'moroc');
  fireEvent.press(screen.getByRole('radio', { name: 'Morocco' }));

  expect(form.getValues('field')).toBe('MA');
});

it('shows a time zone by its city', async () => {
  await renderField((props) => <TimeZoneField {...props} />, 'America/Los_Angeles');

  expect(screen.getByText('Los Angeles')).toBeOnTheScreen();
});

it('holds a picked date as a calendar date', async () => {
  const form = await renderField((props) => <DateField {...props} />);

  openPicker();
  fireEvent.changeText(screen.getByTestId('date-picker'), '2009-05-02');

  expect(form.getValues('field')).toBe('2009-05-02');
});

it('holds a picked time in 24-hour form', async () => {
  const form = await renderField((props) => <TimeField {...props} />);

  openPicker();
  fireEvent.changeText(screen.getByTestId('date-picker'), '18:05');

  expect(form.getValues('field')).toBe('18:05');
});

it('holds the colour of a swatch chosen by name', async () => {
  const form = await renderField((props) => <ColorField {...props} />);

  fireEvent.press(screen.getByRole('radio', { name: 'Teal' }));

  expect(form.getValues('field')).toBe('#0f766e');
});
