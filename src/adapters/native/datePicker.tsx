import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerAdapter, DatePickerProps } from '../datePicker';

function IosPicker({ label, isDark, onChange, onDismiss: _onDismiss, ...props }: DatePickerProps) {
  return (
    <DateTimePicker
      {...props}
      accessibilityLabel={label}
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, value) => onChange(value)}
      style={styles.spinner}
    />
  );
}

// The library's component reopens the dialog, and resets its selection, when a callback changes.
function AndroidPicker({ label: _label, isDark: _isDark, onChange, ...options }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      onValueChange: (_event, value) => onChange(value),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(options.mode);
  }, [options.mode]);

  return null;
}

export const datePicker: DatePickerAdapter =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
