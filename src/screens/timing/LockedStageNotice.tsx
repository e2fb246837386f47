import { useTranslation } from 'react-i18next';

import type { StageStatus } from '../../api/generated/endpoints';
import { Notice } from '../../components/ui';

export function LockedStageNotice({ status }: { status: StageStatus }) {
  const { t } = useTranslation('timing');
  if (status === 'provisional') return null;
  return <Notice tone="neutral" icon="lock-closed" message={t(`errors.stage_${status}`)} />;
}
