import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { EmptyState } from '../ui';

interface SignInPromptProps {
  /** Says what signing in is for, in place of the general text. */
  purpose?: string;
}

export function SignInPrompt({ purpose }: SignInPromptProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpired = useAppSelector((state) => state.session.status === 'expired');
  const reason = isExpired ? 'sessionExpired' : 'signInRequired';

  return (
    <EmptyState
      icon="person-circle-outline"
      title={t(`${reason}.title`)}
      message={purpose && !isExpired ? purpose : t(`${reason}.message`)}
      action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
