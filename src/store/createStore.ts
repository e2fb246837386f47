import { configureStore } from '@reduxjs/toolkit';

import type { Adapters } from '../adapters/types';
import { baseApi } from '../api/baseApi';
import { getServices } from '../services/getServices';
import { createResponseCacheMiddleware } from './apiCache';
import { createReducer } from './createReducer';

export function createStore(adapters: Adapters) {
  const services = getServices(adapters);

  return configureStore({
    reducer: createReducer(adapters.storage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole state, route points included, on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, createResponseCacheMiddleware(services.responseCache)),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
