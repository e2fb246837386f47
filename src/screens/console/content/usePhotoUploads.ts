import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';
import { useRef, useState } from 'react';

import type { PickedFile } from '../../../adapters/filePicker';
import { api, type MediaRead } from '../../../api/generated/endpoints';
import { useAdapters } from '../../../hooks/useAdapters';
import { useServices } from '../../../hooks/useServices';
import { useTransfer } from '../../../hooks/useTransfer';
import {
  isRetryableTransferError,
  uploadFile,
  type TransferResult,
} from '../../../services/transfers';
import { useAppDispatch } from '../../../store/hooks';

export const MAX_CAPTION_LENGTH = 500;

export interface PhotoUpload {
  key: number;
  file: PickedFile;
  caption: string;
  isDone: boolean;
  /** Set once the file has arrived, so that a retry does not send it again. */
  mediaId?: string;
  error?: FetchBaseQueryError;
}

export type BatchResult =
  | { status: 'complete' | 'hasRefusals' | 'cancelled' }
  | { status: 'interrupted'; error: FetchBaseQueryError };

/** A list of picked photos, uploaded one at a time so that a weak connection completes some. */
export function usePhotoUploads(eventId: string) {
  const adapters = useAdapters();
  const { http } = useServices();
  const dispatch = useAppDispatch();
  const { runTransfer, cancelTransfer, progress } = useTransfer();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const [activeKey, setActiveKey] = useState<number | null>(null);
  const nextKeyRef = useRef(0);

  const updateUpload = (key: number, changes: Partial<PhotoUpload>) =>
    setUploads((current) =>
      current.map((item) => (item.key === key ? { ...item, ...changes } : item)),
    );

  const removeUpload = (key: number) =>
    setUploads((current) => current.filter((item) => item.key !== key));

  function addFiles(files: PickedFile[]) {
    const added = files.map((file) => ({
      key: nextKeyRef.current++,
      file,
      caption: '',
      isDone: false,
    }));
    setUploads((current) => [...current, ...added]);
  }

  function sendPhoto({ key, file, caption, mediaId }: PhotoUpload, stageId: string | null) {
    return runTransfer(async (transfer): Promise<TransferResult<unknown>> => {
      const media = mediaId
        ? { data: { id: mediaId } }
        : await uploadFile<MediaRead>(adapters, file, { path: '/media?kind=image', ...transfer });
      if ('error' in media) return media;
      updateUpload(key, { mediaId: media.data.id });
      // The mutation hook would refetch the gallery after every photo of the batch.
      const { data, error } = await http.request({
        url: `/events/${eventId}/photos`,
        method: 'POST',
        body: { mediaId: media.data.id, stageId, caption },
      });
      return error ? { error } : { data };
    });
  }

  /** A refused file is skipped. Any other failure stops the batch, since the next would fail too. */
  async function sendPendingPhotos(stageId: string | null): Promise<BatchResult> {
    let hasRefusals = false;
    for (const upload of uploads.filter(({ isDone }) => !isDone)) {
      setActiveKey(upload.key);
      const result = await sendPhoto(upload, stageId);
      if (!result) return { status: 'cancelled' };
      const error = 'error' in result ? result.error : undefined;
      updateUpload(upload.key, { isDone: !error, error });
      if (error && isRetryableTransferError(error)) return { status: 'interrupted', error };
      hasRefusals ||= error !== undefined;
    }
    return { status: hasRefusals ? 'hasRefusals' : 'complete' };
  }

  async function uploadBatch(stageId: string | null): Promise<BatchResult> {
    const result = await sendPendingPhotos(stageId);
    setActiveKey(null);
    dispatch(api.util.invalidateTags(['gallery']));
    return result;
  }

  return {
    uploads,
    activeKey,
    progress,
    addFiles,
    updateUpload,
    removeUpload,
    uploadBatch,
    cancelBatch: cancelTransfer,
  };
}
