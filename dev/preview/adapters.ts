import AsyncStorage from '@react-native-async-storage/async-storage';
import { io } from 'socket.io-client';

import { createNetworkAdapter } from '../../src/adapters/native/createNetworkAdapter';
import type { Adapters } from '../../src/adapters/types';
import { apiUrl } from './apiUrl';
import { datePicker } from './datePicker';
import { leafletMap } from './map/leafletMap';

export const previewAdapters: Adapters = {
  apiUrl,
  fetch: (request) => fetch(request),
  createSocket: io,
  datePicker,
  map: leafletMap,
  network: createNetworkAdapter(apiUrl),
  // A browser has no keychain.
  secureStorage: AsyncStorage,
  storage: AsyncStorage,
};
