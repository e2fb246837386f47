import type { FileStorage } from '../../adapters/fileStorage';
import { runWithStallTimeout } from '../../utils/runWithStallTimeout';
import type { HttpClient } from '../http/createHttpClient';
import type { ReadyPack } from './requestPack';
import { type DownloadStatus, PackError } from './types';

// iOS waits for connectivity instead of failing a download.
const DOWNLOAD_STALL_TIMEOUT_MS = 45_000;
// The archive and its extracted files exist together, and small files round up to whole blocks.
const DISK_SPACE_FACTOR = 2.5;
// expo-file-system resumes only a paused download, not a failed one, so each range is a request.
const RANGE_SIZE_BYTES = 2_000_000;

interface InstallDependencies {
  apiUrl: string;
  files: FileStorage;
  http: HttpClient;
}

interface InstallOptions {
  signal: AbortSignal;
  onStatus: (status: DownloadStatus) => void;
}

interface InstallPaths {
  /** Of this attempt alone. The caller removes it on failure. */
  directory: string;
  /** Keeps the received bytes between attempts. The caller removes it when none will follow. */
  partialDirectory: string;
}

async function downloadRange(
  { apiUrl, files, http }: InstallDependencies,
  pack: ReadyPack,
  { start, end, path }: { start: number; end: number; path: string },
  { signal, onStatus }: InstallOptions,
): Promise<void> {
  const reportBytes = (byteCount: number) =>
    onStatus({
      phase: 'downloading',
      receivedBytes: Math.min(start + byteCount, pack.sizeBytes),
      totalBytes: pack.sizeBytes,
    });
  const download = (headers: Record<string, string>) =>
    runWithStallTimeout(
      (transferSignal, reportProgress) =>
        files.download(apiUrl + pack.url, path, {
          headers: { ...headers, Range: `bytes=${start}-${end - 1}` },
          signal: transferSignal,
          onProgress(byteCount) {
            if (transferSignal.aborted) return;
            reportProgress();
            reportBytes(byteCount);
          },
        }),
      { timeoutMs: DOWNLOAD_STALL_TIMEOUT_MS, signal },
    );

  const downloadWithToken = () => http.authorize(download, () => false);

  reportBytes(0);
  try {
    await downloadWithToken().catch(async (downloadError: unknown) => {
      // The downloader reports no status. If the token has expired, this request refreshes it.
      const { error } = await http.request({ url: `/packs/${pack.id}`, signal });
      if (error) throw downloadError;
      await downloadWithToken();
    });
  } catch {
    const isDiskFull = (await files.getAvailableBytes()) < end - start;
    throw new PackError(isDiskFull ? 'noSpace' : 'network');
  }
  if (signal.aborted) throw new PackError('interrupted');
}

/** Completes the file at `archivePath`, from the length that it already has. */
async function downloadArchive(
  dependencies: InstallDependencies,
  pack: ReadyPack,
  { archivePath, rangePath }: { archivePath: string; rangePath: string },
  options: InstallOptions,
): Promise<void> {
  const { files } = dependencies;
  let start = await files.getSize(archivePath);
  while (start < pack.sizeBytes) {
    const end = Math.min(start + RANGE_SIZE_BYTES, pack.sizeBytes);
    await downloadRange(dependencies, pack, { start, end, path: rangePath }, options);
    const byteCount = await files.getSize(rangePath);
    // A proxy that ignores Range sends the whole archive, and a captive portal its own page.
    if (byteCount === pack.sizeBytes) return files.move(rangePath, archivePath);
    if (byteCount !== end - start) throw new PackError('network');
    await files.append(rangePath, archivePath);
    await files.remove(rangePath);
    start = end;
  }
}

/** Downloads, verifies and extracts `pack` into `directory`. */
export async function installPack(
  dependencies: InstallDependencies,
  pack: ReadyPack,
  { directory, partialDirectory }: InstallPaths,
  options: InstallOptions,
): Promise<void> {
  const { files } = dependencies;
  // Named by the checksum, so that the bytes of another build are never continued.
  const archivePath = `${partialDirectory}/${pack.sha256}.zip`;
  if (!(await files.exists(archivePath))) await files.remove(partialDirectory);
  const requiredBytes = pack.sizeBytes * DISK_SPACE_FACTOR - (await files.getSize(archivePath));
  if ((await files.getAvailableBytes()) < requiredBytes) throw new PackError('noSpace');

  const rangePath = `${directory}/range`;
  await downloadArchive(dependencies, pack, { archivePath, rangePath }, options);
  options.onStatus({ phase: 'installing' });
  if ((await files.computeSha256(archivePath)) !== pack.sha256) {
    await files.remove(archivePath);
    throw new PackError('corrupt');
  }
  await files.extractArchive(archivePath, directory);
  await files.remove(partialDirectory);
  if (options.signal.aborted) throw new PackError('interrupted');
}
