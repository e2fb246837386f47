import { useTranslation } from 'react-i18next';

import type { FilePicker } from '../adapters/filePicker';
import { showErrorToast } from '../components/feedback/toast';

import { useAdapters } from './useAdapters';

/** The system pickers. A file that cannot be read shows a toast and counts as cancelled. */
export function useFilePicker(): FilePicker {
  const { t } = useTranslation('content');
  const { filePicker } = useAdapters();

  const reportFailure = <Result>(cancelledResult: Result) => {
    showErrorToast(t('files.pickFailed'));
    return cancelledResult;
  };

  return {
    pickImages: (maxCount) => filePicker.pickImages(maxCount).catch(() => reportFailure([])),
    pickDocument: (mimeType) => filePicker.pickDocument(mimeType).catch(() => reportFailure(null)),
  };
}
