import { getErrorCode, isNetworkError } from '../../api/errors';
import type { PackRead } from '../../api/generated/endpoints';
import type { HttpClient } from '../http/createHttpClient';
import type { HttpRequest } from '../http/createTransport';
import { PackError } from './types';

const POLL_INTERVAL_MS = 1_000;
// Covers a queue of builds, and ends the wait when the server's worker is not running.
const BUILD_STALL_TIMEOUT_MS = 180_000;

export type ReadyPack = PackRead & { sizeBytes: number; sha256: string };

interface RequestOptions {
  signal: AbortSignal;
  onProgress?: (progress: number) => void;
}

async function fetchPack(http: HttpClient, request: HttpRequest): Promise<PackRead> {
  const { data, error } = await http.request<PackRead>(request);
  if (!error) return data;
  if (getErrorCode(error) === 'route_not_released') throw new PackError('notReleased');
  if (getErrorCode(error) === 'route_for_crews') throw new PackError('crewsOnly');
  throw new PackError(isNetworkError(error) ? 'network' : 'server');
}

/** Asks the server for the route's pack and waits until it is built. */
export async function requestPack(
  http: HttpClient,
  routeId: string,
  { signal, onProgress }: RequestOptions,
): Promise<ReadyPack> {
  let pack = await fetchPack(http, { url: `/routes/${routeId}/pack`, method: 'POST', signal });
  let stalledMs = 0;
  while (pack.state === 'building' && stalledMs < BUILD_STALL_TIMEOUT_MS) {
    onProgress?.(pack.progress);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    if (signal.aborted) throw new PackError('interrupted');
    const previousProgress = pack.progress;
    pack = await fetchPack(http, { url: `/packs/${pack.id}`, signal });
    stalledMs = pack.progress === previousProgress ? stalledMs + POLL_INTERVAL_MS : 0;
  }
  const { state, sizeBytes, sha256 } = pack;
  if (state !== 'ready' || sizeBytes === null || sha256 === null) throw new PackError('server');
  return { ...pack, sizeBytes, sha256 };
}
