import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CompetitorCells, useTableStyles } from '../../components/results/table';
import { Button, EmptyState, Icon, SearchField, Sheet, Text, Touchable } from '../../components/ui';
import { spacing } from '../../theme';
import { matchesSearch } from '../../utils/search';
import { describeVehicle, type Entrant } from '../map/vehicles';

const MAX_COMPARED_COUNT = 20;

interface ComparisonSheetProps {
  entrants: Entrant[];
  initialIds: string[];
  onApply: (competitorIds: string[]) => void;
  onClose: () => void;
}

export function ComparisonSheet({ entrants, initialIds, onApply, onClose }: ComparisonSheetProps) {
  const { t } = useTranslation(['control', 'map']);
  const tableStyles = useTableStyles();
  const [ids, setIds] = useState(initialIds);
  const [searchText, setSearchText] = useState('');

  function renderEntrant(entrant: Entrant) {
    const { id, raceNumber, name } = entrant.competitor;
    const isChecked = ids.includes(id);
    return (
      <Touchable
        accessibilityRole="checkbox"
        aria-checked={isChecked}
        haptic="selection"
        disabled={!isChecked && ids.length >= MAX_COMPARED_COUNT}
        onPress={() => setIds(isChecked ? ids.filter((other) => other !== id) : [...ids, id])}
        style={[tableStyles.row, styles.row]}
      >
        <CompetitorCells raceNumber={raceNumber} colour={entrant.category?.colour} name={name}>
          {describeVehicle(entrant)}
        </CompetitorCells>
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          color={isChecked ? 'accent' : 'textSecondary'}
          size={24}
        />
      </Touchable>
    );
  }

  return (
    <Sheet
      visible
      title={t('replay.together')}
      onClose={onClose}
      isScrollable={false}
      footer={
        <Button label={t('replay.apply')} disabled={ids.length < 2} onPress={() => onApply(ids)} />
      }
    >
      <Text color="textSecondary" style={styles.inset}>
        {t('replay.pickerHint', { limit: MAX_COMPARED_COUNT })}
      </Text>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('map:search.placeholder')}
        style={styles.inset}
      />
      <FlashList
        data={entrants.filter(({ competitor }) =>
          matchesSearch(searchText, competitor.raceNumber, competitor.name),
        )}
        keyExtractor={({ competitor }) => competitor.id}
        renderItem={({ item }) => renderEntrant(item)}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('map:search.emptyTitle')}
            message={t('map:search.emptyMessage')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  row: { paddingLeft: spacing.md },
});
