import type { Socket } from 'socket.io-client';

import { FakeApi } from './FakeApi';
import { FakeBattery } from './FakeBattery';
import { fakeDatePicker } from './fakeDatePicker';
import { FakeLocation } from './FakeLocation';
import { FakeMap } from './FakeMap';
import { FakeNetwork } from './FakeNetwork';
import { FakeSocket } from './FakeSocket';
import { InMemoryDatabase } from './InMemoryDatabase';
import { InMemoryFileStorage } from './InMemoryFileStorage';
import { InMemoryStorage } from './InMemoryStorage';
import {
  createFakeFilePicker,
  createFakeFileTransfer,
  FakePdfView,
  FakeVideoSurface,
} from './mediaFakes';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** Returns `Adapters` made of fakes, with the fake server's `api` and `socket` beside them. */
export function createFakeAdapters() {
  const api = new FakeApi();
  const socket = new FakeSocket();
  const network = new FakeNetwork();
  const fetch = (request: Request) =>
    network.isOnline ? api.fetch(request) : Promise.reject(new TypeError('Network is offline'));

  return {
    api,
    socket,
    apiUrl: 'http://localhost',
    fetch,
    createSocket: () => socket as unknown as Socket,
    datePicker: fakeDatePicker,
    map: new FakeMap(),
    files: new InMemoryFileStorage(),
    battery: new FakeBattery(),
    database: new InMemoryDatabase(),
    location: new FakeLocation(),
    network,
    secureStorage: new InMemoryStorage(),
    storage: new InMemoryStorage(),
    filePicker: createFakeFilePicker(),
    fileTransfer: createFakeFileTransfer(fetch),
    PdfView: FakePdfView,
    VideoSurface: FakeVideoSurface,
  };
}
