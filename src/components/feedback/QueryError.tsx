import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorStatus, isNetworkError } from '../../api/errors';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { EmptyState, ErrorState } from '../ui';
import { SignInPrompt } from './SignInPrompt';

interface QueryErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function QueryError({ error, onRetry }: QueryErrorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isNetworkError(error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('offline.title')}
        message={t('offline.message')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    );
  }

  switch (getErrorStatus(error)) {
    case 401:
      return <SignInPrompt />;
    case 403:
      return (
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={t('forbidden.title')}
          message={t('forbidden.message')}
        />
      );
    case 404:
      return (
        <EmptyState
          icon="trail-sign-outline"
          tone="neutral"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{
            label: t('notFound.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true }),
          }}
        />
      );
    default:
      return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
  }
}
