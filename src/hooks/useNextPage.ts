import { useEffect } from 'react';

/** The part of an infinite query's result that paging needs. */
export interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage(): unknown;
}

/**
 * Loads the next page while `isNearEnd`. This is an effect and not a scroll handler, because
 * RTK Query ignores a request for a page during a refetch.
 */
export function useNextPage(query: PagedQuery, isNearEnd: boolean): void {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const shouldFetch = isNearEnd && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetch) fetchNextPage();
  }, [shouldFetch, fetchNextPage]);
}
