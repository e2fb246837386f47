import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text, TextInput, type TextInputProps } from '../ui';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';

const MAX_LINE_LENGTH = 200;
const MAX_MULTILINE_LENGTH = 5000;

export interface InputProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  unit?: string;
}

export function Input({
  label,
  error,
  warning,
  hint,
  unit,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} warning={warning} hint={hint} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
          props.editable === false && fieldStyles.lockedBox,
        ]}
      >
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          maxLength={props.multiline ? MAX_MULTILINE_LENGTH : MAX_LINE_LENGTH}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
        />
        {unit ? <Text color="textSecondary">{unit}</Text> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    alignSelf: 'stretch',
  },
  multiline: { minHeight: 112, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
