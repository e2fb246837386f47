import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { combineQueries } from '../../api/combineQueries';
import {
  useListCategoriesQuery,
  useListCompetitorsQuery,
  type CategoryRead,
  type CompetitorRead,
} from '../../api/generated/endpoints';
import { useFavouriteIds } from '../../hooks/useFavouriteIds';
import { matchesSearch } from '../../utils/search';
import { QueryView } from '../feedback/QueryView';
import { FilterBar } from '../form';
import { Refresher, useBottomInset } from '../layout';
import { EmptyState, SkeletonList } from '../ui';
import { CategoryChips, FavouritesChip } from './FilterChips';

interface RowOptions {
  hasFavouritesFilter?: boolean;
  renderRow: (competitor: CompetitorRead, category: CategoryRead | undefined) => ReactElement;
}

interface CompetitorListProps extends RowOptions {
  eventId: string;
  /** Shown when the event has no competitors. */
  emptyMessage: string;
}

/** An event's entry list, with search and a category filter. */
export function CompetitorList({ eventId, emptyMessage, ...rowOptions }: CompetitorListProps) {
  const { t } = useTranslation('events');
  const competitorsQuery = useListCompetitorsQuery({ eventId });
  const categoriesQuery = useListCategoriesQuery({ eventId });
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
          message={emptyMessage}
        />
      }
    >
      {(data) => <FilteredList {...data} {...rowOptions} onRefresh={query.refetch} />}
    </QueryView>
  );
}

interface FilteredListProps extends RowOptions {
  competitors: CompetitorRead[];
  categories: CategoryRead[];
  onRefresh: () => unknown;
}

function FilteredList({
  competitors,
  categories,
  hasFavouritesFilter,
  renderRow,
  onRefresh,
}: FilteredListProps) {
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
      <FilterBar
        searchText={searchText}
        onSearchTextChange={setSearchText}
        placeholder={t('competitors.search')}
      >
        {hasFavouritesFilter && (
          <FavouritesChip
            selected={isFavouritesOnly}
            onPress={() => setIsFavouritesOnly(!isFavouritesOnly)}
          />
        )}
        <CategoryChips
          categories={categories}
          selectedId={categoryId}
          onSelect={setCategoryId}
          allLabel={t('competitors.allWithCount', { total: competitors.length })}
        />
      </FilterBar>
      <FlashList
        // A changed filter starts a new list, from its top.
        key={`${categoryId}:${isFavouritesOnly}`}
        data={visibleCompetitors}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          renderRow(
            item,
            categories.find(({ id }) => id === item.categoryId),
          )
        }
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
