import type { Ref } from 'react';
import {
  Text as NativeText,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  MAX_FONT_SCALE,
  MAX_INSTRUMENT_FONT_SCALE,
  textVariants,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const isInstrument = variant === 'instrument' || variant === 'instrumentLarge';
  return (
    <NativeText
      maxFontSizeMultiplier={isInstrument ? MAX_INSTRUMENT_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputHandle>;
}

// iOS misplaces the text of a single-line input that has a lineHeight.
const { lineHeight: _lineHeight, ...inputFont } = textVariants.bodyLarge;

export function TextInput({ style, ...props }: TextInputProps) {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...props}
      style={[inputFont, { color: colors.text, outlineStyle: 'solid', outlineWidth: 0 }, style]}
    />
  );
}
