import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '../../components/ui';
import { type ColorName, MAX_INSTRUMENT_FONT_SCALE, spacing } from '../../theme';
import type { PackStatus } from './usePackStatus';

const icons: Record<PackStatus, { name: IconName; color: ColorName }> = {
  missing: { name: 'cloud-offline-outline', color: 'textSecondary' },
  outdated: { name: 'alert-circle', color: 'warningText' },
  ready: { name: 'checkmark-circle', color: 'accent' },
  routeOnly: { name: 'checkmark-circle', color: 'accent' },
};

export function PackStatusLabel({
  status,
  color = 'textSecondary',
}: {
  status: PackStatus;
  color?: ColorName;
}) {
  const { t } = useTranslation('guidance');
  return (
    <View style={styles.row}>
      <Icon {...icons[status]} size={14} />
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
        style={styles.text}
      >
        {t(`pack.status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
