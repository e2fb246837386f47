/** Builds a query string as FastAPI reads it: no empty values, and one key per list item. */
export function serializeParams(params: Record<string, unknown>): string {
  const entries = Object.entries(params).flatMap(([key, value]) =>
    [value]
      .flat()
      .filter((item) => item !== null && item !== undefined)
      .map((item) => [key, String(item)]),
  );
  return new URLSearchParams(entries).toString();
}
