import { useMemo } from 'react';

import { useAppSelector } from '../store/hooks';

/** Returns the ids of the competitors that the user has starred, across all events. */
export function useFavouriteIds(): ReadonlySet<string> {
  const competitorIds = useAppSelector((state) => state.favourites.competitorIds);
  return useMemo(() => new Set(competitorIds), [competitorIds]);
}
