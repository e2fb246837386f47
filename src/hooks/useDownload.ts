import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../components/feedback/toast';
import { downloadFile, isRetryableTransferError } from '../services/transfers';
import { toSafeFileName } from '../utils/toSafeFileName';

import { useAdapters } from './useAdapters';
import { useTransfer } from './useTransfer';

interface DownloadOptions {
  /** The API path with its query string. */
  path: string;
  /** With its extension. It may contain any text, such as an event's name. */
  fileName: string;
}

/** Downloads a file with the user's token and opens the share sheet, where it can be saved. */
export function useDownload() {
  const { t } = useTranslation('content');
  const adapters = useAdapters();
  const { runTransfer, isActive, progress } = useTransfer();

  async function startDownload(options: DownloadOptions): Promise<void> {
    const { path, fileName } = options;
    const onRetry = () => void startDownload(options);
    const result = await runTransfer((transfer) => downloadFile(adapters, { path, ...transfer }));
    if (!result) return;
    if ('error' in result) {
      showErrorToast(result.error, isRetryableTransferError(result.error) ? { onRetry } : {});
      return;
    }
    try {
      await adapters.fileTransfer.shareFile({ name: toSafeFileName(fileName), ...result.data });
    } catch {
      showErrorToast(t('files.saveFailed'), { onRetry });
    }
  }

  return { startDownload, isDownloading: isActive, progress };
}
