import AsyncStorage from '@react-native-async-storage/async-storage';
import { io } from 'socket.io-client';

import { createNetworkAdapter } from '../../src/adapters/native/createNetworkAdapter';
import { nativeFilePicker } from '../../src/adapters/native/filePicker';
import { NativeVideoSurface } from '../../src/adapters/native/NativeVideoSurface';
import type { Adapters } from '../../src/adapters/types';
import { apiUrl } from './apiUrl';
import { previewBattery } from './battery';
import { previewDatabase } from './database';
import { datePicker } from './datePicker';
import { previewFileStorage } from './fileStorage';
import { leafletMap } from './map/leafletMap';
import { previewFileTransfer } from './fileTransfer';
import { previewLocation } from './location';
import { PreviewPdfView } from './PreviewPdfView';

export const previewAdapters: Adapters = {
  apiUrl,
  fetch: (request) => fetch(request),
  createSocket: io,
  datePicker,
  files: previewFileStorage,
  map: leafletMap,
  battery: previewBattery,
  database: previewDatabase,
  location: previewLocation,
  network: createNetworkAdapter(apiUrl),
  // A browser has no keychain.
  secureStorage: AsyncStorage,
  storage: AsyncStorage,
  filePicker: nativeFilePicker,
  fileTransfer: previewFileTransfer,
  PdfView: PreviewPdfView,
  VideoSurface: NativeVideoSurface,
};
