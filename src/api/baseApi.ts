import { createAction } from '@reduxjs/toolkit';
import {
  type BaseQueryFn,
  buildCreateApi,
  coreModule,
  type FetchBaseQueryError,
  reactHooksModule,
} from '@reduxjs/toolkit/query/react';

import type { CachedResponse } from '../services/createResponseCache';
import type { Services } from '../services/getServices';
import type { HttpRequest } from '../services/http/createTransport';
import { refetchWhenVisibleModule } from './refetchWhenVisible';

const FRESHNESS_SECONDS = 5;

export const responseRestored = createAction<CachedResponse & { cacheKey: string }>(
  'responseCache/responseRestored',
);

const baseQuery: BaseQueryFn<HttpRequest, unknown, FetchBaseQueryError> = async (request, api) => {
  const { http, responseCache } = api.extra as Services;

  async function restoreResponse(cacheKey: string | undefined) {
    const { queries } = (api.getState() as { api: ApiState }).api;
    if (cacheKey === undefined || queries[cacheKey]?.data !== undefined) return;
    const response = await responseCache.read(cacheKey);
    if (response) api.dispatch(responseRestored({ cacheKey, ...response }));
  }

  // The saved response shows while the request is in flight, and stays when the request fails.
  const [result] = await Promise.all([
    http.request({ ...request, signal: api.signal }),
    restoreResponse(api.queryCacheKey),
  ]);
  return result;
};

const createApi = buildCreateApi(coreModule(), reactHooksModule(), refetchWhenVisibleModule);

/** The API without endpoints; `generated/endpoints.ts` injects them. */
export const baseApi = createApi({
  baseQuery,
  refetchOnMountOrArgChange: FRESHNESS_SECONDS,
  // The default waits until no request is pending, so a slow one delays the refetch after a save.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export type ApiState = ReturnType<typeof baseApi.reducer>;
