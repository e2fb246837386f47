import { FlashList } from '@shopify/flash-list';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, ListRow, NumberPlate, SearchField, Sheet } from '../../components/ui';
import { spacing } from '../../theme';
import { matchesSearch } from '../../utils/search';
import { describeVehicle, type Entrant } from './vehicles';

interface CompetitorSearchSheetProps {
  title: string;
  entrants: Entrant[];
  hasAutoFocus: boolean;
  onSelect: (competitorId: string) => void;
  onClose: () => void;
}

export const CompetitorSearchSheet = memo(function CompetitorSearchSheet(
  props: CompetitorSearchSheetProps,
) {
  const { title, entrants, hasAutoFocus, onSelect, onClose } = props;
  const { t } = useTranslation('map');
  const [query, setQuery] = useState('');
  const matches = entrants.filter(({ competitor }) =>
    matchesSearch(query, String(competitor.raceNumber), competitor.name, competitor.coDriverName),
  );

  return (
    <Sheet visible title={title} onClose={onClose} isScrollable={false}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('search.placeholder')}
        autoFocus={hasAutoFocus}
        style={styles.field}
      />
      <FlashList
        data={matches}
        keyExtractor={({ competitor }) => competitor.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <ListRow
            title={item.competitor.name}
            subtitle={describeVehicle(item)}
            leading={
              <NumberPlate raceNumber={item.competitor.raceNumber} color={item.category?.colour} />
            }
            onPress={() => {
              onClose();
              onSelect(item.competitor.id);
            }}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
          />
        }
      />
    </Sheet>
  );
});

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
