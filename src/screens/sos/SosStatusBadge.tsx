import { useTranslation } from 'react-i18next';

import type { SosStatus } from '../../api/generated/endpoints';
import { Badge } from '../../components/ui';

const statusTones = {
  open: 'live',
  acknowledged: 'warning',
  closed: 'neutral',
  cancelled: 'neutral',
} as const;

export function SosStatusBadge({ status }: { status: SosStatus }) {
  const { t } = useTranslation('sos');
  return <Badge label={t(`status.${status}`)} tone={statusTones[status]} />;
}
