import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

export interface FieldProps<Values extends FieldValues> {
  /** The third parameter admits forms whose resolver transforms the values. */
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Binds a field to its form, and returns the props that its `FieldFrame` takes. */
export function useField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  style,
}: FieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    setValue: field.onChange,
    markTouched: field.onBlur,
    registerInput: field.ref,
    frameProps: { label, hint, style, error: fieldState.error?.message },
  };
}
