import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup, SegmentedControl, SwitchRow, Text } from '../../components/ui';
import { useSettings } from '../../hooks/useSettings';
import { useAppDispatch } from '../../store/hooks';
import { settingsChanged, settingsSchema } from '../../store/settingsSlice';
import { spacing } from '../../theme';

const themes = settingsSchema.shape.theme.options;
const unitSystems = settingsSchema.shape.units.options;

export function PreferencesGroup() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const settings = useSettings();

  return (
    <ListGroup title={t('preferences.title')}>
      <View style={styles.row}>
        <Text variant="bodyStrong">{t('preferences.theme')}</Text>
        <SegmentedControl
          options={themes.map((value) => ({ value, label: t(`themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => dispatch(settingsChanged({ theme }))}
        />
      </View>
      <View style={styles.row}>
        <Text variant="bodyStrong">{t('preferences.units')}</Text>
        <SegmentedControl
          options={unitSystems.map((value) => ({ value, label: t(`units.${value}`) }))}
          value={settings.units}
          onChange={(units) => dispatch(settingsChanged({ units }))}
        />
      </View>
      <SwitchRow
        icon="cellular-outline"
        title={t('preferences.dataSaver')}
        subtitle={t('preferences.dataSaverHint')}
        value={settings.isDataSaverEnabled}
        onValueChange={(isDataSaverEnabled) => dispatch(settingsChanged({ isDataSaverEnabled }))}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
