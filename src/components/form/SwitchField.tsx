import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ListGroup, SwitchRow } from '../ui';
import { FieldError } from './FieldFrame';
import { useField, type FieldProps } from './useField';

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { value, setValue, frameProps } = useField(props);
  return (
    <View style={[styles.field, props.style]}>
      <ListGroup>
        <SwitchRow
          title={props.label}
          subtitle={props.hint}
          value={Boolean(value)}
          onValueChange={setValue}
        />
      </ListGroup>
      {frameProps.error ? <FieldError message={frameProps.error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
