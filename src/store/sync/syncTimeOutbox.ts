import { getErrorCode, getErrorStatus } from '../../api/errors';
import { api, type StageTimeRead } from '../../api/generated/endpoints';
import type { AppStore } from '../createStore';
import { timeAccepted, timeRefused, type OutboxEntry } from '../timeOutboxSlice';

export const RETRY_DELAY_MS = 5_000;
const REFUSAL_STATUSES = [403, 404, 409, 422];

/** Sends queued stage times one at a time, on any screen, whenever the server is reachable. */
export function syncTimeOutbox({ dispatch, getState, subscribe }: AppStore): () => void {
  let isSending = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** The entries whose request got no verdict, the least recently failed first. */
  let failedIds: string[] = [];

  // Keeps the time on screen between the acknowledgement and the refetch, which may never come.
  function applyToTimingSheet({ stageId, competitorId, status, timeMs, version }: StageTimeRead) {
    const authorName = getState().session.user?.displayName ?? null;
    dispatch(
      api.util.updateQueryData('getTimingSheet', { stageId }, ({ rows }) => {
        const row = rows.find((candidate) => candidate.competitorId === competitorId);
        if (row) Object.assign(row, { status, timeMs, version, authorName });
      }),
    );
  }

  /** Returns whether the server has decided on `entry`. */
  async function sendEntry(entry: OutboxEntry): Promise<boolean> {
    const { id, stageId, competitorId, status, timeMs, version } = entry;
    const { data, error } = await dispatch(
      api.endpoints.saveStageTime.initiate(
        { stageId, competitorId, stageTimeWrite: { status, timeMs, version } },
        { track: false },
      ),
    );
    if (data) {
      applyToTimingSheet(data);
      dispatch(timeAccepted({ sent: entry, version: data.version }));
      return true;
    }
    const errorCode = getErrorCode(error);
    if (!errorCode || !REFUSAL_STATUSES.includes(getErrorStatus(error) ?? 0)) return false;
    dispatch(timeRefused({ id, errorCode }));
    return true;
  }

  function resumeSending() {
    isSending = false;
    void sendNextEntry();
  }

  async function sendNextEntry() {
    const { timeOutbox, session, connectivity } = getState();
    if (isSending || isStopped || !connectivity.isOnline) return;
    // A failed entry moves to the end, so that it cannot block the times of other competitors.
    const [entry] = timeOutbox.entries
      .filter(({ userId, errorCode }) => userId === session.user?.id && !errorCode)
      .sort((first, second) => failedIds.indexOf(first.id) - failedIds.indexOf(second.id));
    if (!entry) return;
    isSending = true;
    const isDecided = await sendEntry(entry);
    failedIds = failedIds.filter((id) => id !== entry.id);
    if (isDecided) return resumeSending();
    failedIds.push(entry.id);
    if (!isStopped) retryTimer = setTimeout(resumeSending, RETRY_DELAY_MS);
  }

  const unsubscribe = subscribe(() => void sendNextEntry());
  void sendNextEntry();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
