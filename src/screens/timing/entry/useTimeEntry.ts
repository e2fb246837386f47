import { useState } from 'react';

import type { TimeStatus, TimingSheet } from '../../../api/generated/endpoints';
import { playHaptic } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../store/hooks';
import { timeQueued } from '../../../store/timeOutboxSlice';
import {
  applyKey,
  computeElapsedMs,
  findTypicalTimeMs,
  isOutlier,
  parseTimeDigits,
  toClockDigits,
  type KeypadKey,
} from '../../../utils/timeEntry';
import type { TimingRow } from '../useTimingRows';

const RECENT_ENTRY_COUNT = 5;

type EntryError = 'unknownNumber' | 'missingTime' | 'invalidTime' | 'noStartTime';

interface Draft {
  field: 'raceNumber' | 'time';
  raceNumber: string;
  time: string;
  error?: EntryError;
}

/** `row` is the competitor as the official saw them when they pressed Save. */
export interface Submission {
  row: TimingRow;
  status: TimeStatus;
  timeMs: number | null;
  isReplacement: boolean;
  isOutlier: boolean;
  typicalMs: number | undefined;
}

function createDraft(raceNumber?: number): Draft {
  return raceNumber === undefined
    ? { field: 'raceNumber', raceNumber: '', time: '' }
    : { field: 'time', raceNumber: String(raceNumber), time: '' };
}

function findReferenceTimeMs(rows: TimingRow[], row: TimingRow): number | undefined {
  const listTimes = (others: TimingRow[]) =>
    others.flatMap((other) => (other === row ? [] : (other.timeMs ?? [])));
  return (
    findTypicalTimeMs(listTimes(rows.filter(({ categoryId }) => categoryId === row.categoryId))) ??
    findTypicalTimeMs(listTimes(rows))
  );
}

export function useTimeEntry(sheet: TimingSheet, rows: TimingRow[], initialRaceNumber?: number) {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const { realtime } = useServices();
  const [draft, setDraft] = useState(createDraft(initialRaceNumber));
  const [mode, setMode] = useState<'duration' | 'clock'>('duration');
  const [unconfirmed, setUnconfirmed] = useState<Submission>();
  const [recentIds, setRecentIds] = useState<string[]>([]);

  const row = rows.find(({ raceNumber }) => raceNumber === parseInt(draft.raceNumber, 10));
  const startDigits = row?.startAt && toClockDigits(row.startAt, sheet.timeZone);
  const elapsedMs = startDigits ? computeElapsedMs(startDigits, draft.time) : null;
  const timeMs = mode === 'duration' ? parseTimeDigits(draft.time) : elapsedMs;

  function showError(error: EntryError) {
    playHaptic('error');
    setDraft({ ...draft, error, field: error === 'unknownNumber' ? 'raceNumber' : 'time' });
  }

  function queueSubmission({ row: { competitorId, version }, status, timeMs }: Submission) {
    if (!user) return;
    const { stageId } = sheet;
    dispatch(timeQueued({ userId: user.id, stageId, competitorId, status, timeMs, version }));
    playHaptic('success');
    setRecentIds([...new Set([competitorId, ...recentIds])].slice(0, RECENT_ENTRY_COUNT));
    setUnconfirmed(undefined);
    setDraft(createDraft());
  }

  function submitResult(status: TimeStatus, resultMs: number | null = null) {
    if (!row) return showError('unknownNumber');
    const typicalMs = findReferenceTimeMs(rows, row);
    const submission = {
      row,
      status,
      timeMs: resultMs,
      typicalMs,
      isReplacement: row.status !== null && (row.status !== status || row.timeMs !== resultMs),
      isOutlier: resultMs !== null && isOutlier(resultMs, typicalMs),
    };
    if (submission.isReplacement || submission.isOutlier) setUnconfirmed(submission);
    else queueSubmission(submission);
  }

  function advanceEntry() {
    if (!row) showError('unknownNumber');
    else if (draft.field === 'raceNumber') setDraft({ ...draft, field: 'time', error: undefined });
    else if (mode === 'clock' && !startDigits) showError('noStartTime');
    else if (draft.time === '') showError('missingTime');
    else if (!timeMs) showError('invalidTime');
    else submitResult('finished', timeMs);
  }

  return {
    draft,
    row,
    mode,
    elapsedMs: mode === 'clock' && draft.time.length >= 5 ? elapsedMs : null,
    unconfirmed,
    recentRows: recentIds.flatMap(
      (id) => rows.find(({ competitorId }) => competitorId === id) ?? [],
    ),
    advanceEntry,
    submitResult,
    queueSubmission,
    dismissConfirmation: () => setUnconfirmed(undefined),
    selectMode(nextMode: typeof mode) {
      setMode(nextMode);
      setDraft({ ...draft, error: undefined });
    },
    selectField: (field: Draft['field']) => setDraft({ ...draft, field, error: undefined }),
    selectRaceNumber: (raceNumber: number) =>
      setDraft({ ...createDraft(raceNumber), time: draft.time }),
    pressKey: (key: KeypadKey) =>
      setDraft((current) => ({
        ...current,
        [current.field]: applyKey(current[current.field], key, current.field),
        error: undefined,
      })),
    stampCurrentTime: () =>
      setDraft({
        ...draft,
        field: row ? 'time' : 'raceNumber',
        time: toClockDigits(realtime.getServerTime(), sheet.timeZone),
        error: undefined,
      }),
  };
}

export type TimeEntry = ReturnType<typeof useTimeEntry>;
