import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/ui';

export function StreamBadge({ isLive }: { isLive: boolean }) {
  const { t } = useTranslation('content');
  return (
    <Badge
      label={t(isLive ? 'streams.live' : 'streams.offline')}
      tone={isLive ? 'live' : 'neutral'}
    />
  );
}
