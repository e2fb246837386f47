import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PenaltyRead } from '../../api/generated/endpoints';
import { ListRow, Text } from '../ui';
import { formatPenalty } from './formatPenalty';

interface PenaltyItemProps {
  penalty: PenaltyRead;
  subtitle?: string;
  action?: ReactNode;
}

export function PenaltyItem({ penalty, subtitle, action }: PenaltyItemProps) {
  const { t } = useTranslation('results');
  const { durationMs, reason } = penalty;
  return (
    <ListRow
      title={reason || t(durationMs < 0 ? 'penalties.credit' : 'penalties.penalty')}
      subtitle={subtitle}
      trailing={
        <>
          <Text variant="subheading" color={durationMs < 0 ? 'accent' : 'error'}>
            {formatPenalty(durationMs)}
          </Text>
          {action}
        </>
      }
    />
  );
}
