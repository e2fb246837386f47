import type { PickedFile } from './filePicker';

export interface UploadRequest {
  url: string;
  file: PickedFile;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the sent fraction of the request body, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileTransfer {
  /** POSTs the multipart field `file`. Resolves for any HTTP status, rejects without a response. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
  /** Opens the system share sheet, from which the user saves or sends the file. */
  shareFile(file: SharedFile): Promise<void>;
}
