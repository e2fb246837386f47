export interface DownloadOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** `totalBytes` is -1 when the response has no Content-Length. */
  onProgress?: (receivedBytes: number, totalBytes: number) => void;
}

/**
 * Files that the app keeps across restarts. Paths are relative, because the absolute
 * location of an iOS app's container changes between launches.
 */
export interface FileStorage {
  exists(path: string): Promise<boolean>;
  /** Returns the length in bytes, or 0 when the file does not exist. */
  getSize(path: string): Promise<number>;
  readText(path: string): Promise<string>;
  /** Returns the names in a directory, or none when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Moves a file, replacing the destination. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Adds a file of a few megabytes to the end of the destination, which it creates if missing. */
  append(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a whole directory. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Rejects on an HTTP error, and can then leave a partial file at `path`. */
  download(url: string, path: string, options?: DownloadOptions): Promise<void>;
  /** Returns the SHA-256 digest in lowercase hexadecimal. */
  computeSha256(path: string): Promise<string>;
  extractArchive(archivePath: string, directoryPath: string): Promise<void>;
  /** Returns an address for a viewer or the map. It is valid until the app closes. */
  getUri(path: string): Promise<string>;
  getAvailableBytes(): Promise<number>;
}
