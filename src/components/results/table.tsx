import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  createStyles,
  MAX_INSTRUMENT_FONT_SCALE,
  radius,
  spacing,
  type ColorName,
} from '../../theme';
import { NumberPlate, Text } from '../ui';

const MEDAL_COLORS: ColorName[] = ['gold', 'silver', 'bronze'];
const RANK_WIDTH = 34;
const PLATE_WIDTH = 42;
const VALUE_WIDTH = 76;

export function getMedalColor(rank: number | null): ColorName | undefined {
  return rank === null ? undefined : MEDAL_COLORS[rank - 1];
}

interface TableHeadProps {
  rank: string;
  raceNumber: string;
  name: string;
  detail?: string;
  value: string;
}

/** Hidden from screen readers, because each row's label names its values. */
export function TableHead(labels: TableHeadProps) {
  const styles = useTableStyles();
  return (
    <View aria-hidden style={styles.head}>
      {(['rank', 'raceNumber', 'name', 'detail', 'value'] as const).map((column) => (
        <Text
          key={column}
          variant="overline"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles[`${column}Label`]}
        >
          {labels[column]}
        </Text>
      ))}
    </View>
  );
}

interface RankCellProps {
  rank: number | null;
  /** Ranks gained, or lost when negative. */
  change?: number | null;
  hasMedals?: boolean;
}

export function RankCell({ rank, change, hasMedals = true }: RankCellProps) {
  const styles = useTableStyles();
  return (
    <View style={styles.rank}>
      <Text
        variant="subheading"
        color={(hasMedals && getMedalColor(rank)) || (rank === null ? 'textSecondary' : 'text')}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {rank ?? '–'}
      </Text>
      {change ? (
        <Text
          variant="micro"
          color={change > 0 ? 'accent' : 'error'}
          maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
        >
          {change > 0 ? `+${change}` : `−${-change}`}
        </Text>
      ) : null}
    </View>
  );
}

interface CompetitorCellsProps {
  raceNumber: number;
  colour: string | undefined;
  name: string;
  /** Text, or any view, for the line under the name. */
  children: ReactNode;
}

export function CompetitorCells({ raceNumber, colour, name, children }: CompetitorCellsProps) {
  const styles = useTableStyles();
  return (
    <>
      <NumberPlate raceNumber={raceNumber} color={colour} />
      <View style={styles.name}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        {typeof children === 'string' ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {children}
          </Text>
        ) : (
          children
        )}
      </View>
    </>
  );
}

export function ValueCell({ value, caption }: { value: string; caption?: string }) {
  const styles = useTableStyles();
  return (
    <View style={styles.value}>
      <Text variant="subheading" maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}>
        {value}
      </Text>
      {caption ? (
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
        >
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const cells = { flexDirection: 'row', alignItems: 'center', gap: spacing.sm } as const;

export const useTableStyles = createStyles(({ colors }) => {
  const line = {
    ...cells,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    borderLeftWidth: 3,
    borderLeftColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  };
  return {
    panel: {
      flex: 1,
      borderTopLeftRadius: radius.lg,
      borderTopRightRadius: radius.lg,
      borderWidth: 1,
      borderBottomWidth: 0,
      marginHorizontal: -1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    head: { ...line, paddingVertical: spacing.sm },
    row: { ...line, minHeight: 56 },
    ownRow: { backgroundColor: colors.infoTint, borderLeftColor: colors.info },
    changedRow: { backgroundColor: colors.accentTint, borderLeftColor: colors.action },
    cells: { ...cells, flex: 1, alignSelf: 'stretch' },
    rank: { width: RANK_WIDTH, alignItems: 'center' },
    name: { flex: 1, marginLeft: 2, paddingVertical: spacing.sm },
    value: { minWidth: VALUE_WIDTH, alignItems: 'flex-end' },
    rankLabel: { width: RANK_WIDTH, textAlign: 'center' },
    raceNumberLabel: { width: PLATE_WIDTH, textAlign: 'center' },
    nameLabel: { flex: 1, marginLeft: 2 },
    detailLabel: {},
    valueLabel: { minWidth: VALUE_WIDTH, textAlign: 'right' },
  };
});
