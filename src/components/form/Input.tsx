import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text, TextInput, type TextInputProps } from '../ui';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';

const MAX_LINE_LENGTH = 200;
const MAX_MULTILINE_LENGTH = 5000;

export interface InputProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  unit?: string;
  /** One line of text that wraps instead of scrolling sideways, such as a headline. */
  isWrapping?: boolean;
}

export function Input({
  label,
  error,
  isErrorTextHidden,
  warning,
  hint,
  unit,
  isWrapping,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, error, isErrorTextHidden, warning, hint, style }}>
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
          {...(isWrapping && {
            multiline: true,
            submitBehavior: 'blurAndSubmit',
            onChangeText: (text: string) => props.onChangeText?.(text.replaceAll('\n', ' ')),
          })}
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
