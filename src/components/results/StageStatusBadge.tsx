import { useTranslation } from 'react-i18next';

import type { StageStatus } from '../../api/generated/endpoints';
import { Badge, type Tone } from '../ui';

const tones: Record<StageStatus, Tone> = {
  provisional: 'warning',
  final: 'accent',
  cancelled: 'neutral',
};

export function StageStatusBadge({ status }: { status: StageStatus }) {
  const { t } = useTranslation('results');
  return <Badge label={t(`stageStatus.${status}`)} tone={tones[status]} />;
}
