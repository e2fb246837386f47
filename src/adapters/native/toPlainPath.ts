/** Converts a `file://` URI for the libraries that take plain paths and decode nothing. */
export function toPlainPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
