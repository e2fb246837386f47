import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { EmptyState } from '../ui';

export function SignInPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpired = useAppSelector((state) => state.session.status === 'expired');
  const reason = isExpired ? 'sessionExpired' : 'signInRequired';

  return (
    <EmptyState
      icon="person-circle-outline"
      title={t(`${reason}.title`)}
      message={t(`${reason}.message`)}
      action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
