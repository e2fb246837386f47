import type { ZodType } from 'zod';

/** Returns the value in `text`, or null when it is missing, malformed or fails `schema`. */
export function parseStoredJson<Value>(text: string | null, schema: ZodType<Value>): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
