import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer } from '../fileTransfer';

export const nativeFileTransfer: FileTransfer = {
  uploadFile: ({ url, file, headers, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers,
      signal,
      // An iOS background session waits for a connection indefinitely instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  async shareFile({ name, mimeType, bytes }) {
    // The receiving app may read the file after the sheet closes, so the next share deletes it.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
