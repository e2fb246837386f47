import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { EmptyState } from '../ui';
import { SignInPrompt } from './SignInPrompt';

export type Access = 'signedIn' | 'organizer';

interface RequireAccessProps {
  access: Access;
  /** Wraps the explanation that replaces `children`, for example in a screen with a header. */
  renderFallback?: (explanation: ReactNode) => ReactNode;
  children: ReactNode;
}

/** Renders `children` when the user has `access`, and otherwise says what is needed. */
export function RequireAccess({
  access,
  renderFallback = (explanation) => explanation,
  children,
}: RequireAccessProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();

  if (!user) return renderFallback(<SignInPrompt />);
  if (access === 'signedIn' || user.role === 'organizer') return children;

  return renderFallback(
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={t('organizersOnly.title')}
      message={t('organizersOnly.message', { email: user.email })}
      action={{
        label: t('organizersOnly.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Account' }, { pop: true }),
      }}
    />,
  );
}
