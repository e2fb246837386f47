import { useTranslation } from 'react-i18next';

import type { TimingSheet } from '../../api/generated/endpoints';
import { formatPenalty } from '../../components/results/formatPenalty';
import { Badge, ListRow, NumberPlate, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/format';
import { useTimeText } from './useTimeText';
import type { TimingRow } from './useTimingRows';

interface TimingRowItemProps {
  row: TimingRow;
  sheet: TimingSheet;
  onPress: () => void;
}

export function TimingRowItem({ row, sheet: { timeZone }, onPress }: TimingRowItemProps) {
  const { t } = useTranslation('timing');
  const format = useFormatters();
  const getTimeText = useTimeText();
  const { startAt, penaltyMs, status, hasRetired } = row;
  const start = startAt && format.clockTime(startAt, { timeZone, hasSeconds: true });

  return (
    <ListRow
      leading={<NumberPlate raceNumber={row.raceNumber} color={row.colour} />}
      title={row.name}
      subtitle={joinDetails(
        status === null && hasRetired ? t('retiredEarlier') : undefined,
        status === null && start ? t('startTime', { time: start }) : undefined,
        penaltyMs ? t('penaltyTotal', { penalty: formatPenalty(penaltyMs) }) : undefined,
      )}
      trailing={
        <>
          {row.isWaiting && <Badge tone="warning" label={t('outbox.waitingBadge')} />}
          <Text variant="subheading" color={status ? 'text' : 'textSecondary'}>
            {getTimeText(row)}
          </Text>
        </>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
