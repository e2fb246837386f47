import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui';

export function UnreleasedRouteState() {
  const { t } = useTranslation('control');
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={t('unreleased.title')}
      message={t('unreleased.message')}
    />
  );
}
