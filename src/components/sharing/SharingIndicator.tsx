import { useTranslation } from 'react-i18next';

import { useSharing } from '../../hooks/useSharing';
import { useSharingStatus } from '../../hooks/useSharingStatus';
import { Badge } from '../ui';

/** Says whether fixes are being sent, only stored, or not recorded. */
export function SharingIndicator() {
  const { t } = useTranslation('race');
  const status = useSharingStatus();
  const count = useSharing((state) => state.queuedFixCount);

  if (status === 'off') return null;
  return <Badge label={t(`indicator.${status}`, { count })} tone="sharing" icon="radio-outline" />;
}
