const NON_ASCII_PATTERN = /[^ -~]/;

function normalizeText(text: string): string {
  // A search runs this for every row, and on Android each normalize() is a call into Java.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns whether every word of `query` occurs in `fields`, ignoring case and accents. */
export function matchesSearch(
  query: string,
  ...fields: (string | number | null | undefined)[]
): boolean {
  if (query === '') return true;
  const searchedText = normalizeText(fields.join(' '));
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}
