import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import type { PickedFile } from '../adapters/filePicker';
import type { Adapters } from '../adapters/types';
import { runWithStallTimeout, StallTimeoutError } from '../utils/runWithStallTimeout';

import { getServices } from './getServices';
import { TokenRefreshError } from './session/createSession';

/** The server's limit for `POST /media`. Checking it here saves sending the file to find out. */
const MAX_UPLOAD_BYTES = 50 * 1024 * 1024;
const STALL_TIMEOUT_MS = 60_000;

/** Errors have RTK Query's shape, so the helpers for API errors apply to them. */
export type TransferResult<Data> = { data: Data } | { error: FetchBaseQueryError };

interface TransferOptions {
  /** The API path with its query string. */
  path: string;
  signal: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

function createHttpError(status: number, body: string): FetchBaseQueryError {
  try {
    return { status, data: JSON.parse(body) };
  } catch {
    // A proxy answers with its own HTML page.
    return { status, data: null };
  }
}

async function runAuthorizedTransfer<Data>(
  adapters: Adapters,
  { signal, onProgress }: TransferOptions,
  send: (
    headers: Record<string, string>,
    signal: AbortSignal,
    onProgress: (fraction: number) => void,
  ) => Promise<TransferResult<Data>>,
): Promise<TransferResult<Data>> {
  const sendWithTimeout = (headers: Record<string, string>) =>
    runWithStallTimeout(
      (transferSignal, reportProgress) =>
        send(headers, transferSignal, (fraction) => {
          reportProgress();
          onProgress(fraction);
        }),
      { timeoutMs: STALL_TIMEOUT_MS, signal },
    );
  try {
    return await getServices(adapters).http.authorize(
      sendWithTimeout,
      (result) => 'error' in result && result.error.status === 401,
    );
  } catch (error) {
    if (error instanceof TokenRefreshError) return { error: error.requestError };
    const status = error instanceof StallTimeoutError ? 'TIMEOUT_ERROR' : 'FETCH_ERROR';
    return { error: { status, error: String(error) } };
  }
}

export async function uploadFile<Data>(
  adapters: Adapters,
  file: PickedFile,
  options: TransferOptions,
): Promise<TransferResult<Data>> {
  if (file.sizeBytes !== null && file.sizeBytes > MAX_UPLOAD_BYTES) {
    return { error: { status: 413, data: { code: 'file_too_large' } } };
  }
  const url = adapters.apiUrl + options.path;
  return runAuthorizedTransfer<Data>(adapters, options, async (headers, signal, onProgress) => {
    const request = { url, file, headers, signal, onProgress };
    const { status, body } = await adapters.fileTransfer.uploadFile(request);
    return status < 300 ? { data: JSON.parse(body) } : { error: createHttpError(status, body) };
  });
}

export interface DownloadedFile {
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

async function readBody(response: Response, onProgress: (fraction: number) => void) {
  const totalBytes = Number(response.headers.get('Content-Length') ?? Infinity);
  const chunks: Uint8Array[] = [];
  let receivedBytes = 0;
  const reader = response.body?.getReader();
  for (let part = await reader?.read(); part && !part.done; part = await reader?.read()) {
    chunks.push(part.value);
    receivedBytes += part.value.length;
    // Content-Length counts compressed bytes.
    onProgress(Math.min(receivedBytes / totalBytes, 1));
  }
  const bytes = new Uint8Array(receivedBytes);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Uses `fetch`, because the native downloader reports neither the status nor the error body. */
export function downloadFile(
  adapters: Adapters,
  options: TransferOptions,
): Promise<TransferResult<DownloadedFile>> {
  const url = adapters.apiUrl + options.path;
  return runAuthorizedTransfer<DownloadedFile>(
    adapters,
    options,
    async (headers, signal, onProgress) => {
      const response = await adapters.fetch(new Request(url, { headers, signal }));
      if (!response.ok) return { error: createHttpError(response.status, await response.text()) };
      const contentType = response.headers.get('Content-Type') ?? 'application/octet-stream';
      const bytes = await readBody(response, onProgress);
      return { data: { mimeType: contentType.replace(/;.*/, ''), bytes } };
    },
  );
}

/** False when the server refused the file itself, so that sending it again cannot succeed. */
export function isRetryableTransferError({ status }: FetchBaseQueryError): boolean {
  return typeof status !== 'number' || status === 429 || status >= 500;
}
