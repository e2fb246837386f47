import { createHash } from 'node:crypto';

import type { DownloadOptions, FileStorage } from '../src/adapters/fileStorage';

/** Files are text. An archive is a JSON object that maps entry names to their text. */
export class InMemoryFileStorage implements FileStorage {
  readonly files = new Map<string, string>();
  /** What `download` serves, by URL. Any other URL fails. */
  readonly remoteFiles = new Map<string, string>();
  availableBytes = 1e9;

  private findFiles(path: string) {
    return [...this.files.keys()].filter((file) => file === path || file.startsWith(`${path}/`));
  }

  async exists(path: string) {
    return this.findFiles(path).length > 0;
  }

  async getSize(path: string) {
    return this.files.get(path)?.length ?? 0;
  }

  async readText(path: string) {
    const text = this.files.get(path);
    if (text === undefined) throw new Error(`No file at path=${path}`);
    return text;
  }

  async listDirectory(path: string) {
    const names = this.findFiles(path).map((file) =>
      file.slice(path.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(names)];
  }

  async move(sourcePath: string, destinationPath: string) {
    this.files.set(destinationPath, await this.readText(sourcePath));
    this.files.delete(sourcePath);
  }

  async append(sourcePath: string, destinationPath: string) {
    const text = await this.readText(sourcePath);
    this.files.set(destinationPath, (this.files.get(destinationPath) ?? '') + text);
  }

  async remove(path: string) {
    this.findFiles(path).forEach((file) => this.files.delete(file));
  }

  async download(url: string, path: string, options?: DownloadOptions) {
    const content = this.remoteFiles.get(url);
    if (content === undefined) throw new Error(`GET ${url} failed`);
    const range = options?.headers?.Range?.match(/^bytes=(\d+)-(\d+)$/);
    const text = range ? content.slice(Number(range[1]), Number(range[2]) + 1) : content;
    this.files.set(path, text);
    options?.onProgress?.(text.length, text.length);
  }

  async computeSha256(path: string) {
    return createHash('sha256')
      .update(await this.readText(path))
      .digest('hex');
  }

  async extractArchive(archivePath: string, directoryPath: string) {
    const entries: Record<string, string> = JSON.parse(await this.readText(archivePath));
    Object.entries(entries).forEach(([name, text]) =>
      this.files.set(`${directoryPath}/${name}`, text),
    );
  }

  async getUri(path: string) {
    return `file:///${path}`;
  }

  async getAvailableBytes() {
    return this.availableBytes;
  }
}
