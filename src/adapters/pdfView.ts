/** Shows a local PDF file and fills its parent. */
export interface PdfViewProps {
  uri: string;
  /** `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onLinkPress: (url: string) => void;
  onError: () => void;
}
