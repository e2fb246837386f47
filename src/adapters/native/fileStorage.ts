import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { unzip } from 'react-native-zip-archive';

import type { FileStorage } from '../fileStorage';
import { toPlainPath } from './toPlainPath';

// The system can purge the cache directory at any time, also in the middle of a stage.
const getRoot = () => new Directory(Paths.document, 'downloads');
const getFile = (path: string) => new File(getRoot(), path);
const getDirectory = (path: string) => new Directory(getRoot(), path);
const getUri = (path: string) => Paths.join(getRoot(), path);

async function createParentDirectory(file: File): Promise<void> {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  if (Platform.OS === 'ios') {
    await ReactNativeBlobUtil.ios.excludeFromBackupKey(toPlainPath(getRoot().uri));
  }
}

export const nativeFileStorage: FileStorage = {
  exists: async (path) => Paths.info(getUri(path)).exists,

  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : 0;
  },

  readText: async (path) => getFile(path).text(),

  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async move(sourcePath, destinationPath) {
    const destination = getFile(destinationPath);
    await createParentDirectory(destination);
    await getFile(sourcePath).move(destination, { overwrite: true });
  },

  async append(sourcePath, destinationPath) {
    const destination = getFile(destinationPath);
    await createParentDirectory(destination);
    destination.write(await getFile(sourcePath).bytes(), { append: true });
  },

  async remove(path) {
    const uri = getUri(path);
    // expo-file-system deletes synchronously, and a pack has thousands of files.
    if (Paths.info(uri).exists) await ReactNativeBlobUtil.fs.unlink(toPlainPath(uri));
  },

  async download(url, path, { headers, signal, onProgress } = {}) {
    const file = getFile(path);
    await createParentDirectory(file);
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(bytesWritten, totalBytes),
    });
  },

  computeSha256: (path) => ReactNativeBlobUtil.fs.hash(toPlainPath(getUri(path)), 'sha256'),

  async extractArchive(archivePath, directoryPath) {
    await unzip(toPlainPath(getUri(archivePath)), toPlainPath(getUri(directoryPath)));
  },

  getUri: async (path) => getUri(path),

  getAvailableBytes: async () => Paths.availableDiskSpace,
};
