export interface PickedFile {
  uri: string;
  name: string;
  /** Null when the system picker does not report the size. */
  sizeBytes: number | null;
}

export interface FilePicker {
  /** Resolves to an empty list when the user cancels. */
  pickImages(maxCount: number): Promise<PickedFile[]>;
  /** Resolves to null when the user cancels. */
  pickDocument(mimeType: string): Promise<PickedFile | null>;
}
