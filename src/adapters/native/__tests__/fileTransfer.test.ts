import { shareAsync } from 'expo-sharing';

import { buildPickedFile } from '../../../../test/mediaFakes';
import { nativeFileTransfer } from '../fileTransfer';

const mockUpload = jest.fn();
const mockWrite = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    upload = mockUpload;
    write = mockWrite;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    create() {}
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: { cache: 'file:///cache' },
    UploadType: { MULTIPART: 1 },
  };
});

describe('nativeFileTransfer', () => {
  const request = {
    url: 'https://api.example.org/media',
    file: buildPickedFile('a.jpg'),
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  it('uploads the multipart field "file" in a foreground session', async () => {
    await nativeFileTransfer.uploadFile(request);

    expect(mockUpload).toHaveBeenCalledWith(request.url, {
      uploadType: 1,
      fieldName: 'file',
      sessionType: 'foreground',
      headers: request.headers,
      signal: request.signal,
      onProgress: expect.any(Function),
    });
  });

  it('reports progress as a fraction', async () => {
    mockUpload.mockImplementationOnce((_url, { onProgress }) =>
      onProgress({ bytesSent: 25, totalBytes: 100 }),
    );

    await nativeFileTransfer.uploadFile(request);

    expect(request.onProgress).toHaveBeenCalledWith(0.25);
  });

  it('shares the bytes from a cache file with the given name', async () => {
    const bytes = new Uint8Array([1, 2]);

    await nativeFileTransfer.shareFile({ name: 'a.csv', mimeType: 'text/csv', bytes });

    expect(mockWrite).toHaveBeenCalledWith(bytes);
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/a.csv', { mimeType: 'text/csv' });
  });
});
