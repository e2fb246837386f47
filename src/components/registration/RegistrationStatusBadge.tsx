import { useTranslation } from 'react-i18next';

import type { RegistrationStatus } from '../../api/generated/endpoints';
import { Badge, type Tone } from '../ui';

const statusTones: Record<RegistrationStatus, Tone> = {
  draft: 'neutral',
  submitted: 'warning',
  paid: 'info',
  approved: 'accent',
  rejected: 'danger',
};

/** An entry on the server is a `draft` only after it was withdrawn, and is labelled so. */
export function RegistrationStatusBadge({ status }: { status: RegistrationStatus }) {
  const { t } = useTranslation('registration');
  return <Badge label={t(`status.${status}`)} tone={statusTones[status]} />;
}
