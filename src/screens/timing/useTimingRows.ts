import { useMemo } from 'react';

import type { TimingSheet, TimingSheetRow } from '../../api/generated/endpoints';
import { useOwnOutboxEntries } from '../../hooks/useOwnOutboxEntries';

export interface TimingRow extends TimingSheetRow {
  /** Whether `status`, `timeMs` and `version` are those of an entry that is not sent yet. */
  isWaiting: boolean;
}

/** Returns the rows of `sheet` as this official knows them, with their unsent entries applied. */
export function useTimingRows(sheet: TimingSheet) {
  const ownEntries = useOwnOutboxEntries();
  return useMemo(() => {
    const entries = ownEntries.filter(({ stageId }) => stageId === sheet.stageId);
    const waitingEntries = entries.filter(({ errorCode }) => !errorCode);
    const waitingById = new Map(waitingEntries.map((entry) => [entry.competitorId, entry]));
    const rows = sheet.rows.map((row): TimingRow => {
      const entry = waitingById.get(row.competitorId);
      const { status, timeMs, version } = entry ?? row;
      return { ...row, status, timeMs, version, isWaiting: Boolean(entry) };
    });
    return {
      rows,
      missingRows: rows.filter(({ status, hasRetired }) => status === null && !hasRetired),
      waitingCount: waitingEntries.length,
      refusedEntries: entries.filter(({ errorCode }) => errorCode),
    };
  }, [sheet, ownEntries]);
}
