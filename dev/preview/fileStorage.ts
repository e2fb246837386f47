import { unzipSync } from 'fflate';

import type { FileStorage } from '../../src/adapters/fileStorage';

// Cache Storage survives a reload, as a phone's files survive a restart. Its keys are URLs.
const KEY_PREFIX = 'https://files.invalid/';
const openCache = () => caches.open('files');

export async function readPreviewFile(path: string): Promise<Blob | null> {
  const response = await (await openCache()).match(KEY_PREFIX + path);
  return response ? response.blob() : null;
}

async function readExistingFile(path: string): Promise<Blob> {
  const blob = await readPreviewFile(path);
  if (!blob) throw new Error(`No file at path=${path}`);
  return blob;
}

async function writeFile(path: string, content: Blob): Promise<void> {
  await (await openCache()).put(KEY_PREFIX + path, new Response(content));
}

async function findFiles(path: string): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests
    .map((request) => request.url.slice(KEY_PREFIX.length))
    .filter((candidate) => candidate === path || candidate.startsWith(`${path}/`));
}

async function remove(path: string): Promise<void> {
  const cache = await openCache();
  await Promise.all((await findFiles(path)).map((file) => cache.delete(KEY_PREFIX + file)));
}

export const previewFileStorage: FileStorage = {
  remove,

  exists: async (path) => (await findFiles(path)).length > 0,

  getSize: async (path) => (await readPreviewFile(path))?.size ?? 0,

  readText: async (path) => (await readExistingFile(path)).text(),

  async listDirectory(path) {
    const files = await findFiles(path);
    return [...new Set(files.map((file) => file.slice(path.length + 1).replace(/\/.*/, '')))];
  },

  async move(sourcePath, destinationPath) {
    await writeFile(destinationPath, await readExistingFile(sourcePath));
    await remove(sourcePath);
  },

  async append(sourcePath, destinationPath) {
    const start = (await readPreviewFile(destinationPath)) ?? '';
    await writeFile(destinationPath, new Blob([start, await readExistingFile(sourcePath)]));
  },

  async download(url, path, { headers, signal, onProgress } = {}) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok || !response.body)
      throw new Error(`GET failed with status=${response.status}`);
    const totalBytes = Number(response.headers.get('Content-Length') ?? -1);
    let receivedBytes = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedBytes += chunk.length;
        onProgress?.(receivedBytes, totalBytes);
        controller.enqueue(chunk);
      },
    });
    const body = response.body.pipeThrough(counter);
    await writeFile(path, await new Response(body, { headers: response.headers }).blob());
  },

  async computeSha256(path) {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await (await readExistingFile(path)).arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },

  async extractArchive(archivePath, directoryPath) {
    const archive = await (await readExistingFile(archivePath)).arrayBuffer();
    await Promise.all(
      Object.entries(unzipSync(new Uint8Array(archive))).map(([name, content]) =>
        writeFile(`${directoryPath}/${name}`, new Blob([new Uint8Array(content)])),
      ),
    );
  },

  // A directory has no URL in a browser, so its address is its path.
  async getUri(path) {
    const blob = await readPreviewFile(path);
    return blob ? URL.createObjectURL(blob) : path;
  },

  async getAvailableBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
