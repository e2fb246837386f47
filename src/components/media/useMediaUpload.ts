import { useEffect } from 'react';

import type { PickedFile } from '../../adapters/filePicker';
import type { MediaKind, MediaRead } from '../../api/generated/endpoints';
import { useUpload } from '../../hooks/useUpload';

/** The upload behind a form field. `onUploadingChange` lets the form hold back its Save button. */
export function useMediaUpload(
  kind: MediaKind,
  onUploadingChange?: (isUploading: boolean) => void,
) {
  const { startUpload, ...upload } = useUpload();
  const { isUploading } = upload;

  useEffect(() => {
    onUploadingChange?.(isUploading);
  }, [isUploading, onUploadingChange]);

  const uploadMedia = (file: PickedFile, onSuccess: (media: MediaRead) => void) =>
    startUpload({ path: `/media?kind=${kind}`, file, onSuccess });

  return { ...upload, uploadMedia };
}
