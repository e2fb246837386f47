import { useEffect, useState } from 'react';

export const HIGHLIGHT_DURATION_MS = 8_000;

interface RowState {
  id: string;
  rank: number | null;
  /** Any text that differs when the row's own values change. */
  signature: string;
}

/** By row id: the ranks that a new or edited row gained (0 if it had or has none). */
type RowChanges = ReadonlyMap<string, number>;

const NO_CHANGES: RowChanges = new Map();

function findChanges(previousRows: RowState[], rows: RowState[]): RowChanges {
  const previousById = new Map(previousRows.map((row) => [row.id, row]));
  const changes = new Map<string, number>();
  for (const { id, rank, signature } of rows) {
    const previous = previousById.get(id);
    if (previous?.signature === signature) continue;
    changes.set(id, previous?.rank && rank ? previous.rank - rank : 0);
  }
  return changes;
}

/** Returns the rows that the latest update of `rows` changed, for `HIGHLIGHT_DURATION_MS`. */
export function useChangedRows<Row>(rows: Row[], describeRow: (row: Row) => RowState): RowChanges {
  const [state, setState] = useState({ rows, changes: NO_CHANGES });

  if (state.rows !== rows) {
    const changes = findChanges(state.rows.map(describeRow), rows.map(describeRow));
    setState({ rows, changes: changes.size > 0 ? changes : state.changes });
  }

  useEffect(() => {
    if (state.changes === NO_CHANGES) return;
    const timer = setTimeout(
      () => setState((current) => ({ ...current, changes: NO_CHANGES })),
      HIGHLIGHT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [state.changes]);

  return state.changes;
}
