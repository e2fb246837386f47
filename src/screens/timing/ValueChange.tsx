import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui';

interface ValueChangeProps {
  oldValue: string | null;
  newValue: string | null;
}

export function ValueChange({ oldValue, newValue }: ValueChangeProps) {
  const { t } = useTranslation('timing');
  return (
    <View style={styles.values}>
      {newValue !== null && <Text variant="bodyBold">{newValue}</Text>}
      {oldValue !== null && (
        <Text
          variant="caption"
          color="textSecondary"
          accessibilityLabel={t('previousValue', { value: oldValue })}
          style={styles.oldValue}
        >
          {oldValue}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  values: { alignItems: 'flex-end' },
  oldValue: { textDecorationLine: 'line-through' },
});
