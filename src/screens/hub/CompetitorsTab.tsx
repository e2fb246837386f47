import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { combineQueries } from '../../api/combineQueries';
import {
  useListCategoriesQuery,
  useListCompetitorsQuery,
  type CategoryRead,
  type CompetitorRead,
} from '../../api/generated/endpoints';
import { CategoryChips, FavouritesChip } from '../../components/competitor';
import { QueryView } from '../../components/feedback/QueryView';
import { Refresher, useBottomInset } from '../../components/layout';
import { ChipRow, EmptyState, SearchField, SkeletonList } from '../../components/ui';
import { useFavouriteIds } from '../../hooks/useFavouriteIds';
import { spacing } from '../../theme';
import { matchesSearch } from '../../utils/search';
import { CompetitorRow } from './CompetitorRow';
import type { HubTabProps } from './types';

export function CompetitorsTab({ event }: Pick<HubTabProps, 'event'>) {
  const { t } = useTranslation('events');
  const competitorsQuery = useListCompetitorsQuery({ eventId: event.id });
  const categoriesQuery = useListCategoriesQuery({ eventId: event.id });
  const query = combineQueries({ competitors: competitorsQuery, categories: categoriesQuery });
  return (
    <QueryView
      query={query}
      skeleton={<SkeletonList rowCount={8} />}
      isEmpty={({ competitors }) => competitors.length === 0}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('competitors.empty.title')}
          message={t('competitors.empty.message')}
        />
      }
    >
      {(data) => <CompetitorList {...data} onRefresh={query.refetch} />}
    </QueryView>
  );
}

interface CompetitorListProps {
  competitors: CompetitorRead[];
  categories: CategoryRead[];
  onRefresh: () => unknown;
}

function CompetitorList({ competitors, categories, onRefresh }: CompetitorListProps) {
  const { t } = useTranslation('events');
  const bottomInset = useBottomInset();
  const favouriteIds = useFavouriteIds();
  const [searchText, setSearchText] = useState('');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const [isFavouritesOnly, setIsFavouritesOnly] = useState(false);
  const query = useDeferredValue(searchText);

  const hasFavourites = competitors.some(({ id }) => favouriteIds.has(id));
  const visibleCompetitors = competitors
    .filter((competitor) => !categoryId || competitor.categoryId === categoryId)
    .filter(({ id }) => !isFavouritesOnly || favouriteIds.has(id))
    .filter(({ raceNumber, name, coDriverName, team, vehicle }) =>
      matchesSearch(query, raceNumber, name, coDriverName, team, vehicle),
    );

  function resetFilters() {
    setSearchText('');
    setCategoryId(null);
    setIsFavouritesOnly(false);
  }

  const emptyKey =
    isFavouritesOnly && !hasFavourites ? 'favourites.empty' : 'competitors.noMatches';

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('competitors.search')}
        style={styles.search}
      />
      <ChipRow style={styles.filters}>
        <FavouritesChip
          selected={isFavouritesOnly}
          onPress={() => setIsFavouritesOnly(!isFavouritesOnly)}
        />
        <CategoryChips
          categories={categories}
          selectedId={categoryId}
          onSelect={setCategoryId}
          allLabel={t('competitors.allWithCount', { total: competitors.length })}
        />
      </ChipRow>
      <FlashList
        // A changed filter starts a new list, from its top.
        key={`${categoryId}:${isFavouritesOnly}`}
        data={visibleCompetitors}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CompetitorRow
            competitor={item}
            category={categories.find(({ id }) => id === item.categoryId)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={isFavouritesOnly ? 'star-outline' : 'search-outline'}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
            action={{ label: t('competitors.noMatches.reset'), onPress: resetFilters }}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<Refresher onRefresh={onRefresh} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  filters: { marginVertical: spacing.xs },
});
