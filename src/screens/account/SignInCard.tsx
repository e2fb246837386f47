import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Logo, Text } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';

export function SignInCard() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const isExpired = useAppSelector((state) => state.session.status === 'expired');

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Logo size={48} />
        <View style={styles.text}>
          <Text variant="subheading">
            {isExpired ? t('common:sessionExpired.title') : t('signedOut.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isExpired ? t('common:sessionExpired.message') : t('signedOut.message')}
          </Text>
        </View>
      </View>
      <Button label={t('common:signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
