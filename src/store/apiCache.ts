import { createNextState, type Middleware, type Reducer } from '@reduxjs/toolkit';

import { type ApiState, baseApi, responseRestored } from '../api/baseApi';
import { isAccessError } from '../api/errors';
import type { ResponseCache } from '../services/createResponseCache';
import type { ResponseMeta } from '../services/http/createTransport';

/** RTK Query's reducer, which also fills a query that has no data with its saved response. */
export const apiReducer: Reducer<ApiState> = (state, action) => {
  const nextState = baseApi.reducer(state, action);
  if (!responseRestored.match(action)) return nextState;

  const { cacheKey, data, savedAt } = action.payload;
  return createNextState(nextState, ({ queries }) => {
    const query = queries[cacheKey];
    if (query && query.data === undefined)
      Object.assign(query, { data, fulfilledTimeStamp: savedAt });
  });
};

interface QueryAction {
  type: string;
  payload?: unknown;
  meta: { arg: { queryCacheKey: string }; baseQueryMeta?: ResponseMeta };
}

/**
 * Saves each response, unless the server forbids it, outside the Redux state. RTK Query drops an unused query when its tag is
 * invalidated, so persisting its own state would lose views that were opened earlier.
 */
export function createResponseCacheMiddleware(
  responseCache: ResponseCache,
): Middleware<object, { api: ApiState }> {
  return (store) => (next) => (unknownAction) => {
    const result = next(unknownAction);
    const action = unknownAction as QueryAction;

    if (action.type === 'api/executeQuery/fulfilled' && !action.meta.baseQueryMeta?.isNoStore) {
      const cacheKey = action.meta.arg.queryCacheKey;
      const data = store.getState().api.queries[cacheKey]?.data;
      if (data !== undefined) void responseCache.write(cacheKey, { data, savedAt: Date.now() });
    } else if (action.type === 'api/executeQuery/rejected' && isAccessError(action.payload)) {
      void responseCache.remove(action.meta.arg.queryCacheKey);
    }
    return result;
  };
}
