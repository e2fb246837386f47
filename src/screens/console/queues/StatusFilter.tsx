import { StyleSheet } from 'react-native';

import { Chip, ChipRow } from '../../../components/ui';
import { spacing } from '../../../theme';

interface StatusFilterProps<Status> {
  statuses: readonly Status[];
  items: { status: string }[];
  selectedStatus: Status;
  getLabel: (status: Status, count: number) => string;
  onSelect: (status: Status) => void;
}

export function StatusFilter<Status extends string>(props: StatusFilterProps<Status>) {
  const { statuses, items, selectedStatus, getLabel, onSelect } = props;
  return (
    <ChipRow style={styles.row}>
      {statuses.map((status) => (
        <Chip
          key={status}
          label={getLabel(status, items.filter((item) => item.status === status).length)}
          selected={status === selectedStatus}
          onPress={() => onSelect(status)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: spacing.xs } });
