import { useState } from 'react';

import { getErrorStatus } from '../../api/errors';
import { type MediaRead, type RoutePreview, type RouteSource } from '../../api/generated/endpoints';
import { usePreviewRouteMutation } from '../../api/routeImport';
import { showErrorToast } from '../../components/feedback/toast';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useUpload } from '../../hooks/useUpload';
import { getErrorMessage } from '../../i18n/getErrorMessage';

export interface GpxDraft extends RoutePreview {
  fileName: string;
  source: RouteSource;
}

export type GpxImport = ReturnType<typeof useGpxImport>;

/** Picks, uploads and previews a GPX file. A failure keeps the previous draft. */
export function useGpxImport(onDraftChange: () => void) {
  const { pickDocument } = useFilePicker();
  const { startUpload, ...upload } = useUpload();
  const [previewRoute, { isLoading: isReading }] = usePreviewRouteMutation();
  const [draft, setDraft] = useState<GpxDraft | null>(null);
  const [refusal, setRefusal] = useState<{ fileName: string; message: string } | null>(null);

  async function loadPreview(fileName: string, source: RouteSource) {
    setRefusal(null);
    const { data, error } = await previewRoute({ routeSource: source });
    if (data) {
      setDraft({ ...data, fileName, source });
      onDraftChange();
    } else if (getErrorStatus(error) === 422) {
      setRefusal({ fileName, message: getErrorMessage(error) });
    } else {
      showErrorToast(error, { onRetry: () => void loadPreview(fileName, source) });
    }
  }

  async function pickFile() {
    // Phones disagree on the MIME type of GPX, so the picker offers every file.
    const file = await pickDocument('*/*');
    if (!file) return;
    await startUpload<MediaRead>({
      path: '/media?kind=gpx',
      file,
      onSuccess: (media) => void loadPreview(file.name, { mediaId: media.id }),
      onRefusal: (error) => setRefusal({ fileName: file.name, message: getErrorMessage(error) }),
    });
  }

  function selectTrack(trackIndex: number) {
    if (draft) void loadPreview(draft.fileName, { ...draft.source, trackIndex });
  }

  return { ...upload, draft, refusal, isReading, pickFile, selectTrack };
}
