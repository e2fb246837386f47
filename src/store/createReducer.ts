import { combineReducers } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '../adapters/storage';
import { staleRequestsSlice } from '../api/staleRequestsSlice';
import { apiReducer } from './apiCache';
import { connectivitySlice } from './connectivitySlice';
import { favouritesSchema, favouritesSlice } from './favouritesSlice';
import { guidanceSchema, guidanceSlice } from './guidanceSlice';
import { persistSlice } from './persistSlice';
import { registrationDraftsSchema, registrationDraftsSlice } from './registrationDraftsSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSchema, settingsSlice } from './settingsSlice';
import { timeOutboxSchema, timeOutboxSlice } from './timeOutboxSlice';

export function createReducer(storage: KeyValueStorage) {
  return combineReducers({
    api: apiReducer,
    connectivity: connectivitySlice.reducer,
    favourites: persistSlice(favouritesSlice, favouritesSchema, storage),
    guidance: persistSlice(guidanceSlice, guidanceSchema, storage),
    registrationDrafts: persistSlice(registrationDraftsSlice, registrationDraftsSchema, storage),
    session: sessionSlice.reducer,
    settings: persistSlice(settingsSlice, settingsSchema, storage),
    staleRequests: staleRequestsSlice.reducer,
    timeOutbox: persistSlice(timeOutboxSlice, timeOutboxSchema, storage),
  });
}

export type RootState = ReturnType<ReturnType<typeof createReducer>>;
