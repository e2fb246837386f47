import { useTranslation } from 'react-i18next';

import { usePhoneTime } from '../../hooks/usePhoneTime';
import { useSharing } from '../../hooks/useSharing';
import { getSharingStatus } from '../../services/sharing/sharingStatus';
import { Badge } from '../ui';

/** Says whether fixes are being sent, only stored, or not recorded. */
export function SharingIndicator() {
  const { t } = useTranslation('race');
  const nowMs = usePhoneTime(5000);
  const status = useSharing((state) => getSharingStatus(state, nowMs));
  const count = useSharing((state) => state.queuedFixCount);

  if (status === 'off') return null;
  return <Badge label={t(`indicator.${status}`, { count })} tone="sharing" icon="radio-outline" />;
}
