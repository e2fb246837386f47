import type { ZodType, ZodTypeDef } from 'zod/v3';

/** A schema that reads `Value` from data of any shape. */
export type StoredSchema<Value> = ZodType<Value, ZodTypeDef, unknown>;

/** Returns the value in `text`, or null when it is missing, malformed or fails `schema`. */
export function parseStoredJson<Value>(
  text: string | null,
  schema: StoredSchema<Value>,
): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
