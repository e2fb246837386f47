/** File systems allow 255 bytes, and a UTF-16 code unit takes up to three. */
const MAX_BASE_NAME_LENGTH = 80;

/** Replaces the characters that a file system or a file URI treats specially. */
export function toSafeFileName(fileName: string): string {
  const safeName = fileName.replace(/[\s/\\:*?"<>|#%[\]{}^`]+/g, '-');
  const extension = /\.\w{1,5}$/.exec(safeName)?.[0] ?? '';
  const baseName = safeName
    .slice(0, Math.min(safeName.length - extension.length, MAX_BASE_NAME_LENGTH))
    .replace(/^[.-]+|[\ud800-\udbff]$/g, '');
  return (baseName || 'file') + extension;
}
