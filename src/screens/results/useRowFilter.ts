import { useDeferredValue, useState } from 'react';

import type { ResultRow } from '../../api/generated/endpoints';
import { useFavouriteIds } from '../../hooks/useFavouriteIds';
import { matchesSearch } from '../../utils/search';

type FilterableRow = Pick<
  ResultRow,
  'competitorId' | 'raceNumber' | 'name' | 'vehicle' | 'categoryId'
>;

/** The category, favourites and search filters, which every view of the results shares. */
export function useRowFilter() {
  const favouriteIds = useFavouriteIds();
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const [isFavouritesOnly, setIsFavouritesOnly] = useState(false);
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = useDeferredValue(searchText ?? '');

  return {
    categoryId,
    setCategoryId,
    isFavouritesOnly,
    setIsFavouritesOnly,
    searchText,
    setSearchText,
    /** Whether rows of the selected category may be hidden. */
    isNarrowed: isFavouritesOnly || query !== '',
    matchesRow: (row: FilterableRow) =>
      (categoryId === null || row.categoryId === categoryId) &&
      (!isFavouritesOnly || favouriteIds.has(row.competitorId)) &&
      matchesSearch(query, row.raceNumber, row.name, row.vehicle),
    resetFilters() {
      setCategoryId(null);
      setIsFavouritesOnly(false);
      setSearchText(null);
    },
  };
}

export type RowFilter = ReturnType<typeof useRowFilter>;
