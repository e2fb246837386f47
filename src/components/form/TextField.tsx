import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Input, type InputProps } from './Input';
import { useField, type FieldProps } from './useField';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

// A decimal keypad offers a comma or a point, depending on the phone's region.
const DECIMAL_PATTERN = /^\d*[.,]?\d*$/;
const INTEGER_PATTERN = /^\d*$/;
const MAX_NUMBER_LENGTH = 12;

function useInputField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { control: _control, name: _name, ...ownProps } = props;
  const { value, setValue, markTouched, registerInput, frameProps } = useField(props);
  const inputProps = { ...ownProps, ...frameProps, onBlur: markTouched, ref: registerInput };
  return { value, setValue, inputProps };
}

function parseNumber(text: string): number | null {
  const value = parseFloat(text.replace(',', '.'));
  return Number.isNaN(value) ? null : value;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { value, setValue, inputProps } = useInputField(props);
  return <Input {...inputProps} value={value ?? ''} onChangeText={setValue} />;
}

/** Holds a non-negative number, or null while empty. */
export function NumberField<Values extends FieldValues>({
  isDecimal = false,
  ...props
}: TextFieldProps<Values> & { isDecimal?: boolean }) {
  const { value, setValue, inputProps } = useInputField(props);
  // The typed text is kept so that an unfinished "1." is not rewritten to "1".
  const [typedText, setTypedText] = useState('');

  function updateText(text: string) {
    if (!(isDecimal ? DECIMAL_PATTERN : INTEGER_PATTERN).test(text)) return;
    setTypedText(text);
    setValue(parseNumber(text));
  }

  return (
    <Input
      keyboardType={isDecimal ? 'decimal-pad' : 'number-pad'}
      maxLength={MAX_NUMBER_LENGTH}
      {...inputProps}
      value={parseNumber(typedText) === value ? typedText : String(value ?? '')}
      onChangeText={updateText}
    />
  );
}

/** Holds a decimal string such as `450.00`, because money is never a float. */
export function MoneyField<Values extends FieldValues>({
  currency,
  ...props
}: TextFieldProps<Values> & { currency: string }) {
  const { value, setValue, inputProps } = useInputField(props);
  return (
    <Input
      keyboardType="decimal-pad"
      maxLength={MAX_NUMBER_LENGTH}
      unit={currency}
      {...inputProps}
      value={value ?? ''}
      onChangeText={(text) => DECIMAL_PATTERN.test(text) && setValue(text.replace(',', '.'))}
    />
  );
}
