import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { use, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyles, shadows, spacing } from '../../theme';
import { Refresher, useBottomInset } from '../layout';
import { Touchable } from '../ui';
import { useScrollReport } from './CollapsibleFilters';
import { SlidingRow } from './SlidingRow';

const VIEWABILITY = { itemVisiblePercentThreshold: 60, minimumViewTime: 0 };

type ListSlots<Row> = Pick<
  FlashListProps<Row>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
>;

interface DockingListProps<Row> extends ListSlots<Row> {
  rows: Row[];
  /** The user's own row, which is docked at the bottom while it is scrolled out of view. */
  ownRow: Row | undefined;
  renderRow: (row: Row) => ReactElement;
  onRefresh: () => unknown;
}

export function DockingList<Row extends { competitorId: string }>({
  rows,
  ownRow,
  renderRow,
  onRefresh,
  ...slots
}: DockingListProps<Row>) {
  const { t } = useTranslation('results');
  const styles = useStyles();
  const bottomInset = useBottomInset();
  // The tab bar's raised centre button reaches into the screen above it.
  const dockInset = use(BottomTabBarHeightContext) === undefined ? bottomInset : spacing.lg;
  const reportScroll = useScrollReport();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Row>>(null);
  // Indexes, because FlashList reports nothing when rows change places without scrolling.
  const [viewableIndexes, setViewableIndexes] = useState<(number | null)[]>();
  const ownIndex = ownRow ? rows.indexOf(ownRow) : -1;
  const isDocked = ownIndex >= 0 && viewableIndexes?.includes(ownIndex) === false;
  const getCellOffset = (index: number) => listRef.current?.getLayout(index)?.y;

  return (
    <View style={styles.container}>
      <FlashList
        {...slots}
        ref={listRef}
        data={rows}
        keyExtractor={({ competitorId }) => competitorId}
        renderItem={({ item, index }) => (
          <SlidingRow rowId={item.competitorId} index={index} getCellOffset={getCellOffset}>
            {renderRow(item)}
          </SlidingRow>
        )}
        onScroll={reportScroll}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={({ viewableItems }) =>
          setViewableIndexes(viewableItems.map(({ index }) => index))
        }
        // A new leader must appear, instead of the list following the previous first row.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<Refresher onRefresh={onRefresh} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottomInset + 2 * spacing.xxxl }}
      />
      {ownRow && isDocked && (
        <View style={[styles.dock, { paddingBottom: dockInset }]}>
          <View aria-hidden>{renderRow(ownRow)}</View>
          <Touchable
            accessibilityLabel={t('scrollToOwnRow')}
            onPress={() =>
              void listRef.current?.scrollToIndex({
                index: ownIndex,
                viewPosition: 0.5,
                animated: !isMotionReduced,
              })
            }
            style={styles.dockTarget}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    borderTopColor: colors.borderStrong,
    backgroundColor: colors.infoTint,
    ...shadows.floating,
  },
  dockTarget: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
