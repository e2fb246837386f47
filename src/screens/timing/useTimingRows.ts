import { useMemo } from 'react';

import type { TimingSheet, TimingSheetRow } from '../../api/generated/endpoints';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppSelector } from '../../store/hooks';
import type { OutboxEntry } from '../../store/timeOutboxSlice';

export interface TimingRow extends TimingSheetRow {
  /** Whether `status`, `timeMs` and `version` are those of an entry that is not sent yet. */
  isWaiting: boolean;
}

export function useOwnOutboxEntries(): OutboxEntry[] {
  const userId = useCurrentUser()?.id;
  const entries = useAppSelector((state) => state.timeOutbox.entries);
  return useMemo(() => entries.filter((entry) => entry.userId === userId), [entries, userId]);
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
