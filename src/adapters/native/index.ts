import AsyncStorage from '@react-native-async-storage/async-storage';
import { io } from 'socket.io-client';

import type { Adapters } from '../types';
import { nativeBattery } from './battery';
import { createNetworkAdapter } from './createNetworkAdapter';
import { nativeDatabase } from './database';
import { datePicker } from './datePicker';
import { nativeFileStorage } from './fileStorage';
import { getApiUrl } from './getApiUrl';
import { createMapAdapter } from './map/createMapAdapter';
import { secureStorage } from './secureStorage';
import { nativeFilePicker } from './filePicker';
import { nativeFileTransfer } from './fileTransfer';
import { nativeLocation } from './location';
import { nativeFetch } from './nativeFetch';
import { NativePdfView } from './NativePdfView';
import { NativeVideoSurface } from './NativeVideoSurface';

const apiUrl = getApiUrl();

export const nativeAdapters: Adapters = {
  apiUrl,
  fetch: nativeFetch,
  createSocket: io,
  datePicker,
  files: nativeFileStorage,
  map: createMapAdapter(),
  battery: nativeBattery,
  database: nativeDatabase,
  location: nativeLocation,
  network: createNetworkAdapter(apiUrl),
  secureStorage,
  storage: AsyncStorage,
  filePicker: nativeFilePicker,
  fileTransfer: nativeFileTransfer,
  PdfView: NativePdfView,
  VideoSurface: NativeVideoSurface,
};
