import {
  type BaseQueryApi,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import type { Adapters } from '../../adapters/types';
import { serializeParams } from './serializeParams';

const REQUEST_TIMEOUT_MS = 15_000;

export type HttpRequest = Omit<FetchArgs, 'headers'> & { headers?: Record<string, string> };

export interface ResponseMeta {
  /** The server sent `Cache-Control: no-store`, as it does with medical and contact data. */
  isNoStore: boolean;
}

export type HttpResult<Data = unknown> =
  | { data: Data; error?: undefined; meta?: ResponseMeta }
  | { data?: undefined; error: FetchBaseQueryError };

/** Sends one JSON request without credentials. A failure is returned, never thrown. */
export type Transport = <Data = unknown>(request: HttpRequest) => Promise<HttpResult<Data>>;

export function createTransport(adapters: Pick<Adapters, 'apiUrl' | 'fetch'>): Transport {
  const baseQuery = fetchBaseQuery({
    baseUrl: adapters.apiUrl,
    fetchFn: (request) => adapters.fetch(request as Request),
    paramsSerializer: serializeParams,
    timeout: REQUEST_TIMEOUT_MS,
  });

  return async <Data>(request: HttpRequest): Promise<HttpResult<Data>> => {
    // For an aborted signal fetchBaseQuery calls AbortSignal.abort, which React Native lacks.
    if (request.signal?.aborted) return { error: { status: 'FETCH_ERROR', error: 'Aborted' } };

    // fetchBaseQuery only forwards its second argument to prepareHeaders, so it needs no store.
    const { data, error, meta } = await baseQuery(request, {} as BaseQueryApi, {});
    // fetch resolves at the headers, so a connection that drops after them fails the body's parsing.
    if (error?.status === 'PARSING_ERROR' && (error.data === '' || meta?.response?.ok)) {
      return { error: { status: 'FETCH_ERROR', error: error.error } };
    }
    if (error) return { error };
    const isNoStore = meta?.response?.headers.get('Cache-Control')?.includes('no-store');
    return { data: data as Data, meta: isNoStore ? { isNoStore } : undefined };
  };
}
