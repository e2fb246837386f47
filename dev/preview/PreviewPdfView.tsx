import type { PdfViewProps } from '../../src/adapters/pdfView';

/** The browser's own viewer, which reports neither pages nor links. */
export function PreviewPdfView({ uri }: PdfViewProps) {
  return (
    <iframe
      title="PDF document"
      src={`${uri}#toolbar=0&view=FitH`}
      style={{ flex: 1, border: 0 }}
    />
  );
}
