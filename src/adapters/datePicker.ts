import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  isDark: boolean;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface DatePickerAdapter {
  /**
   * A `dialog` picker opens by itself when mounted and reports one confirmed value.
   * An `inline` picker reports every change and needs a container with a confirm button.
   */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}
