import { z } from 'zod/v3';

import type { StoredSchema } from './parseStoredJson';

// In stored state, one invalid item must not discard the valid items beside it.

/** Returns a schema for an array that leaves out the items that fail `itemSchema`. */
export function createStoredListSchema<Item>(itemSchema: StoredSchema<Item>): StoredSchema<Item[]> {
  return z.array(z.unknown()).transform((values) =>
    values.flatMap((value) => {
      const result = itemSchema.safeParse(value);
      return result.success ? [result.data] : [];
    }),
  );
}

/** Returns a schema for a record that leaves out the values that fail `valueSchema`. */
export function createStoredRecordSchema<Value>(
  valueSchema: StoredSchema<Value>,
): StoredSchema<Record<string, Value>> {
  const entriesSchema = createStoredListSchema(z.tuple([z.string(), valueSchema]));
  return z
    .record(z.string(), z.unknown())
    .transform((record) => Object.fromEntries(entriesSchema.parse(Object.entries(record))));
}
