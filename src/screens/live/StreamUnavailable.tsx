import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';

export function StreamUnavailable({ isLive, onRetry }: { isLive: boolean; onRetry: () => void }) {
  const { t } = useTranslation(['content', 'common']);
  const isOnline = useIsOnline();
  const streamReason = isLive ? 'interrupted' : 'notLive';
  return (
    <EmptyState
      icon={isOnline ? 'videocam-off-outline' : 'cloud-offline-outline'}
      tone="neutral"
      title={t('player.unavailable')}
      message={t(`player.reasons.${isOnline ? streamReason : 'offline'}`)}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
