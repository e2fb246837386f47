import { useState } from 'react';

import type { PickedFile } from '../../../adapters/filePicker';
import { api, type EntryImportReport } from '../../../api/generated/endpoints';
import { showErrorToast } from '../../../components/feedback/toast';
import { useFilePicker } from '../../../hooks/useFilePicker';
import { useUpload } from '../../../hooks/useUpload';
import { useAppDispatch } from '../../../store/hooks';

/** Uploads the chosen file twice: as a dry run for the preview, then to import it. */
export function useEntryListImport(eventId: string, onImported: () => void) {
  const dispatch = useAppDispatch();
  const { pickDocument } = useFilePicker();
  const { startUpload, ...upload } = useUpload();
  const [preview, setPreview] = useState<{ file: PickedFile; report: EntryImportReport }>();
  const path = `/events/${eventId}/competitors/import`;

  function previewFile(file: PickedFile) {
    return startUpload<EntryImportReport>({
      path: `${path}?dryRun=true`,
      file,
      onSuccess: (report) => setPreview({ file, report }),
    });
  }

  async function chooseFile() {
    // Phones disagree on the MIME type of a CSV file, so the server checks the content.
    const file = await pickDocument('*/*');
    if (!file) return;
    setPreview(undefined);
    await previewFile(file);
  }

  function importFile(file: PickedFile) {
    return startUpload({
      path,
      file,
      onSuccess: () => {
        dispatch(api.util.invalidateTags(['competitors', 'categories']));
        onImported();
      },
      onRefusal: (error) => {
        showErrorToast(error);
        void previewFile(file);
      },
    });
  }

  return { preview, chooseFile, importFile, ...upload };
}
