import { QueryStatus } from '@reduxjs/toolkit/query/react';

import { addTagTypes, api } from '../../api/generated/endpoints';
import { selectIsRequestStale, staleRequestsChanged } from '../../api/staleRequestsSlice';
import type { RootState } from '../createReducer';
import type { AppStore } from '../createStore';

/** The query hooks refetch a marked query as soon as it is visible and not in flight. */
function markQueriesStale(
  { dispatch, getState }: AppStore,
  isAffected: (cacheKey: string, status: QueryStatus) => boolean,
) {
  const state = getState();
  const requestIds = Object.entries(state.api.queries).flatMap(([cacheKey, query]) => {
    if (!query?.requestId) return [];
    const wasStale = selectIsRequestStale(state, query.requestId);
    return wasStale || isAffected(cacheKey, query.status) ? [query.requestId] : [];
  });
  dispatch(staleRequestsChanged(requestIds));
}

function listCacheKeys(state: RootState, topics: readonly string[]): string[] {
  const tags = addTagTypes.filter((tag) => topics.includes(tag));
  return api.util.selectInvalidatedBy(state, tags).map(({ queryCacheKey }) => queryCacheKey);
}

export function markAllQueriesStale(store: AppStore) {
  markQueriesStale(store, () => true);
}

export function markFailedQueriesStale(store: AppStore) {
  markQueriesStale(store, (_cacheKey, status) => status === QueryStatus.rejected);
}

export function markTopicsStale(store: AppStore, topics: readonly string[]) {
  const affectedKeys = listCacheKeys(store.getState(), topics);
  // A query has no tags until its first request settles, so any topic may affect it.
  const taggedKeys = listCacheKeys(store.getState(), addTagTypes);
  markQueriesStale(store, (key) => affectedKeys.includes(key) || !taggedKeys.includes(key));
}
