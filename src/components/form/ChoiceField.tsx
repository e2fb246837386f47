import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip } from '../ui';
import { FieldFrame } from './FieldFrame';
import type { Option } from './OptionSheet';
import { useField, type FieldProps } from './useField';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly (Option & { dotColor?: string })[];
}

export function ChoiceField<Values extends FieldValues>({
  options,
  ...props
}: ChoiceFieldProps<Values>) {
  const { value, setValue, frameProps } = useField(props);
  return (
    <FieldFrame {...frameProps}>
      <View style={styles.choices}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            dotColor={option.dotColor}
            selected={option.value === value}
            onPress={() => setValue(option.value)}
            style={styles.choice}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  // Short choices, such as blood types, line up four to a row.
  choice: { minWidth: '22.8%' },
});
