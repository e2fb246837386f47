import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '../../components/form';
import { Text, TextInput } from '../../components/ui';
import { createStyles, radius, spacing } from '../../theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Draws one box per digit under a single invisible input, so that paste and autofill work. */
export function CodeInput({ value, error, onChange }: CodeInputProps) {
  const { t } = useTranslation('account');
  const styles = useStyles();

  return (
    <FieldFrame label={t('signIn.code')} error={error} hint={t('signIn.codeHint')}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === value.length && styles.activeBox,
                error !== undefined && styles.invalidBox,
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          accessibilityLabel={t('signIn.code')}
          accessibilityHint={error}
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
  activeBox: { borderWidth: 2, borderColor: colors.action },
  invalidBox: { borderColor: colors.error },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
