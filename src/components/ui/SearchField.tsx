import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import {
  createStyles,
  MAX_INSTRUMENT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '../../theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './Text';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        {...inputProps}
        accessibilityLabel={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0 },
}));
