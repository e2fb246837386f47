import { useState } from 'react';

import type { PickedFile } from '../../adapters/filePicker';
import { getErrorStatus } from '../../api/errors';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useUpload } from '../../hooks/useUpload';
import { showErrorToast } from '../feedback/toast';

/** The stored data has changed since the dry run, so that the file now has other effects. */
const OUTDATED_PREVIEW_STATUSES = [409, 422];

export interface SpreadsheetImportOptions<Report> {
  /** The API path of the import, without a query string. */
  path: string;
  /** Returns the query string of the real import. */
  getImportQuery?: (preview: Report) => string;
  onImported: (report: Report) => void;
}

/** Uploads the chosen file twice: as a dry run for the preview, then to import it. */
export function useSpreadsheetImport<Report>({
  path,
  getImportQuery,
  onImported,
}: SpreadsheetImportOptions<Report>) {
  const { pickDocument } = useFilePicker();
  const { startUpload, ...upload } = useUpload();
  const [preview, setPreview] = useState<{ file: PickedFile; report: Report }>();

  function previewFile(file: PickedFile) {
    setPreview(undefined);
    return startUpload<Report>({
      path: `${path}?dryRun=true`,
      file,
      onSuccess: (report) => setPreview({ file, report }),
    });
  }

  async function chooseFile() {
    // Phones disagree on the MIME type of a CSV file, so the server checks the content.
    const file = await pickDocument('*/*');
    if (file) await previewFile(file);
  }

  async function importFile() {
    if (!preview) return;
    const { file, report } = preview;
    await startUpload({
      path: getImportQuery ? `${path}?${getImportQuery(report)}` : path,
      file,
      onSuccess: onImported,
      onRefusal: (error) => {
        showErrorToast(error);
        if (OUTDATED_PREVIEW_STATUSES.includes(getErrorStatus(error) ?? 0)) void previewFile(file);
      },
    });
  }

  return { preview, chooseFile, importFile, ...upload };
}
