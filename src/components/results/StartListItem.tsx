import { useTranslation } from 'react-i18next';

import type { StartListRow } from '../../api/generated/endpoints';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/format';
import { Touchable } from '../ui';
import { CompetitorCells, RankCell, TableHead, useTableStyles, ValueCell } from './table';

export function StartListHead() {
  const { t } = useTranslation('results');
  return (
    <TableHead
      rank={t('columns.order')}
      raceNumber={t('columns.raceNumber')}
      name={t('columns.name')}
      value={t('columns.start')}
    />
  );
}

interface StartListItemProps {
  row: StartListRow & { order: number };
  timeZone: string;
  isOwn?: boolean;
  onPress: () => void;
}

export function StartListItem({ row, timeZone, isOwn, onPress }: StartListItemProps) {
  const { t } = useTranslation('results');
  const styles = useTableStyles();
  const time = useFormatters().clockTime(row.startAt, { timeZone, hasSeconds: true });
  return (
    <Touchable
      accessibilityLabel={t('startList.row', { raceNumber: row.raceNumber, name: row.name, time })}
      onPress={onPress}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <RankCell rank={row.order} hasMedals={false} />
      <CompetitorCells raceNumber={row.raceNumber} colour={row.colour} name={row.name}>
        {joinDetails(isOwn ? t('you') : undefined, row.vehicle) || null}
      </CompetitorCells>
      <ValueCell value={time} />
    </Touchable>
  );
}
