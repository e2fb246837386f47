import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui';

export function NavigateButton({ eventId }: { eventId: string }) {
  const { t } = useTranslation('guidance');
  const navigation = useNavigation();
  return (
    <Button
      label={t('navigate')}
      icon="navigate"
      onPress={() => navigation.navigate('Navigation', { eventId })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
