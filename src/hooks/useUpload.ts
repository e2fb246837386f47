import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import type { PickedFile } from '../adapters/filePicker';
import { showErrorToast } from '../components/feedback/toast';
import { isRetryableTransferError, uploadFile } from '../services/transfers';

import { useAdapters } from './useAdapters';
import { useTransfer } from './useTransfer';

interface UploadOptions<Data> {
  /** The API path with its query string, such as `/media?kind=image`. */
  path: string;
  file: PickedFile;
  /** Also runs after a successful Retry. */
  onSuccess: (data: Data) => void;
  /** Receives a 4xx refusal in place of the toast, for screens that explain it themselves. */
  onRefusal?: (error: FetchBaseQueryError) => void;
}

/** Uploads one file at a time, with progress. A failure shows a toast with Retry. */
export function useUpload() {
  const adapters = useAdapters();
  const { runTransfer, cancelTransfer, isActive, progress } = useTransfer();

  async function startUpload<Data>(options: UploadOptions<Data>): Promise<void> {
    const { path, file, onSuccess, onRefusal = showErrorToast } = options;
    const result = await runTransfer((transfer) =>
      uploadFile<Data>(adapters, file, { path, ...transfer }),
    );
    if (!result) return;
    if ('data' in result) onSuccess(result.data);
    else if (!isRetryableTransferError(result.error)) onRefusal(result.error);
    else showErrorToast(result.error, { onRetry: () => void startUpload(options) });
  }

  return { startUpload, cancelUpload: cancelTransfer, isUploading: isActive, progress };
}
