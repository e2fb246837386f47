import { Keyboard } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '../ui';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';

interface PickerTriggerProps extends FieldFrameProps {
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerTrigger({
  valueText,
  placeholder,
  icon,
  onPress,
  ...frameProps
}: PickerTriggerProps) {
  const styles = useFieldStyles();
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        accessibilityLabel={frameProps.label}
        accessibilityValue={{ text: valueText ?? placeholder }}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, Boolean(frameProps.error) && styles.invalidBox]}
      >
        <Text
          variant="bodyLarge"
          color={valueText ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.fill}
        >
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} size={18} />
      </Touchable>
    </FieldFrame>
  );
}
