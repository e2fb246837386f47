import type { ComponentType } from 'react';
import type { io } from 'socket.io-client';

import type { BatteryAdapter } from './battery';
import type { DatabaseAdapter } from './database';
import type { DatePickerAdapter } from './datePicker';
import type { FileStorage } from './fileStorage';
import type { MapAdapter } from './map';
import type { NetworkAdapter } from './network';
import type { KeyValueStorage } from './storage';
import type { FilePicker } from './filePicker';
import type { FileTransfer } from './fileTransfer';
import type { LocationAdapter } from './location';
import type { PdfViewProps } from './pdfView';
import type { VideoSurfaceProps } from './videoSurface';

/** Everything that the app takes from the platform. The entry point passes it to `App`. */
export interface Adapters {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  createSocket: (url: string, options: Parameters<typeof io>[1]) => ReturnType<typeof io>;
  datePicker: DatePickerAdapter;
  files: FileStorage;
  map: MapAdapter;
  battery: BatteryAdapter;
  database: DatabaseAdapter;
  location: LocationAdapter;
  network: NetworkAdapter;
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
  filePicker: FilePicker;
  fileTransfer: FileTransfer;
  PdfView: ComponentType<PdfViewProps>;
  VideoSurface: ComponentType<VideoSurfaceProps>;
}
