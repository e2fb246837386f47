import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { unzip } from 'react-native-zip-archive';

import { nativeFileStorage } from '../fileStorage';

jest.mock('expo-file-system', () => {
  const join = (...parts: (string | { uri: string })[]) =>
    parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  class Entry {
    static downloadFileAsync = jest.fn();
    uri: string;
    parentDirectory = { create: jest.fn() };
    constructor(...parts: string[]) {
      this.uri = join(...parts);
    }
    get exists() {
      return !this.uri.endsWith('missing');
    }
    size = 3;
    bytes = async () => Uint8Array.of(1, 2, 3);
    write() {}
  }
  const info = (uri: string) => ({ exists: !uri.endsWith('missing') });
  return {
    File: Entry,
    Directory: Entry,
    Paths: { document: 'file:///My%20Documents', join, info },
  };
});
jest.mock('react-native-blob-util', () => ({
  fs: { hash: jest.fn(), unlink: jest.fn() },
  ios: { excludeFromBackupKey: jest.fn() },
}));
jest.mock('react-native-zip-archive', () => ({ unzip: jest.fn() }));

const ROOT = '/My Documents/downloads';

beforeEach(() => jest.clearAllMocks());

it('downloads over a partial file, with the headers and the signal', async () => {
  const options = {
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
  };

  await nativeFileStorage.download('https://example.com/a', 'a.zip', options);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    'https://example.com/a',
    expect.objectContaining({ uri: 'file:///My%20Documents/downloads/a.zip' }),
    expect.objectContaining({ ...options, idempotent: true }),
  );
});

it('reports the received and total bytes', async () => {
  const onProgress = jest.fn();
  await nativeFileStorage.download('https://example.com/a', 'a.zip', { onProgress });

  jest
    .mocked(File.downloadFileAsync)
    .mock.calls[0]?.[2]?.onProgress?.({ bytesWritten: 3, totalBytes: 9 });

  expect(onProgress).toHaveBeenCalledWith(3, 9);
});

it('excludes downloads from the backup on iOS', async () => {
  await nativeFileStorage.download('https://example.com/a', 'a.zip');

  expect(jest.mocked(ReactNativeBlobUtil.ios.excludeFromBackupKey).mock.calls).toEqual(
    Platform.OS === 'ios' ? [[ROOT]] : [],
  );
});

it('appends the bytes of the source to the destination', async () => {
  const write = jest.spyOn(File.prototype, 'write');

  await nativeFileStorage.append('part', 'a.zip');

  expect(write).toHaveBeenCalledWith(Uint8Array.of(1, 2, 3), { append: true });
  expect(write.mock.contexts).toMatchObject([{ uri: expect.stringMatching(/a\.zip$/) }]);
});

it('gives a missing file the size 0', async () => {
  expect(await Promise.all(['a.zip', 'missing'].map(nativeFileStorage.getSize))).toEqual([3, 0]);
});

it('extracts with decoded paths', async () => {
  await nativeFileStorage.extractArchive('a.zip', 'packs/1');

  expect(unzip).toHaveBeenCalledWith(`${ROOT}/a.zip`, `${ROOT}/packs/1`);
});

it('hashes with a decoded path', async () => {
  await nativeFileStorage.computeSha256('a.zip');

  expect(ReactNativeBlobUtil.fs.hash).toHaveBeenCalledWith(`${ROOT}/a.zip`, 'sha256');
});

it('removes only a path that exists', async () => {
  await nativeFileStorage.remove('missing');
  await nativeFileStorage.remove('packs/1');

  expect(jest.mocked(ReactNativeBlobUtil.fs.unlink).mock.calls).toEqual([[`${ROOT}/packs/1`]]);
});
