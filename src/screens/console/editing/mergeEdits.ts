import type { FieldValues } from 'react-hook-form';

export function areEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

interface Revisions<Values> {
  /** The saved values from which the user started. */
  base: Values;
  local: Values;
  remote: Values;
}

/** A three-way merge by field. A field that both sides changed keeps the local value. */
export function mergeEdits<Values extends FieldValues>({ base, local, remote }: Revisions<Values>) {
  const editedNames = Object.keys(remote).filter((name) => !areEqual(local[name], base[name]));
  const mergedValues: Values = {
    ...remote,
    ...Object.fromEntries(editedNames.map((name) => [name, local[name]])),
  };
  const conflictingNames = editedNames.filter(
    (name) => !areEqual(remote[name], base[name]) && !areEqual(remote[name], local[name]),
  );
  return { mergedValues, conflictingNames };
}
