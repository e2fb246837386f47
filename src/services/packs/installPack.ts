import type { FileStorage } from '../../adapters/fileStorage';
import { runWithStallTimeout } from '../../utils/runWithStallTimeout';
import type { HttpClient } from '../http/createHttpClient';
import type { ReadyPack } from './requestPack';
import { type DownloadStatus, PackError } from './types';

// iOS waits for connectivity instead of failing a download.
const DOWNLOAD_STALL_TIMEOUT_MS = 45_000;
// The archive and its extracted files exist together, and small files round up to whole blocks.
const DISK_SPACE_FACTOR = 2.5;

interface InstallDependencies {
  apiUrl: string;
  files: FileStorage;
  http: HttpClient;
}

interface InstallOptions {
  signal: AbortSignal;
  onStatus: (status: DownloadStatus) => void;
}

async function downloadArchive(
  { apiUrl, files, http }: InstallDependencies,
  pack: ReadyPack,
  path: string,
  { signal, onStatus }: InstallOptions,
): Promise<void> {
  const reportBytes = (receivedBytes: number) =>
    onStatus({ phase: 'downloading', receivedBytes, totalBytes: pack.sizeBytes });
  const download = (headers: Record<string, string>) =>
    runWithStallTimeout(
      (transferSignal, reportProgress) =>
        files.download(apiUrl + pack.url, path, {
          headers,
          signal: transferSignal,
          onProgress(receivedBytes) {
            if (transferSignal.aborted) return;
            reportProgress();
            reportBytes(receivedBytes);
          },
        }),
      { timeoutMs: DOWNLOAD_STALL_TIMEOUT_MS, signal },
    );

  reportBytes(0);
  try {
    // The request for the pack has just refreshed an expired token, so nothing is repeated here.
    await http.authorize(download, () => false);
  } catch {
    const isDiskFull = (await files.getAvailableBytes()) < pack.sizeBytes;
    throw new PackError(isDiskFull ? 'noSpace' : 'network');
  }
}

/** Downloads, verifies and extracts `pack` into `directory`, which the caller removes on failure. */
export async function installPack(
  dependencies: InstallDependencies,
  pack: ReadyPack,
  directory: string,
  options: InstallOptions,
): Promise<void> {
  const { files } = dependencies;
  if ((await files.getAvailableBytes()) < pack.sizeBytes * DISK_SPACE_FACTOR)
    throw new PackError('noSpace');

  const archivePath = `${directory}/archive.zip`;
  await downloadArchive(dependencies, pack, archivePath, options);
  options.onStatus({ phase: 'installing' });
  if ((await files.computeSha256(archivePath)) !== pack.sha256) throw new PackError('corrupt');
  await files.extractArchive(archivePath, directory);
  await files.remove(archivePath);
  if (options.signal.aborted) throw new PackError('interrupted');
}
