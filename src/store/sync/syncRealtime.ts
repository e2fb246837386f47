import { addTagTypes } from '../../api/generated/endpoints';
import type { Realtime } from '../../services/realtime/createRealtime';
import type { AppStore } from '../createStore';
import { markTopicsStale } from './markQueriesStale';

/** Messages within this window cause one refetch per query. */
const COALESCING_WINDOW_MS = 300;

const RESULT_TOPICS = ['results', 'timing', 'championship'];
const STREAM_TOPICS = ['streams'];

/** Marks the queries that a socket message, or a gap in the connection, has made stale. */
export function syncRealtime(store: AppStore, realtime: Realtime) {
  const staleTopics = new Set<string>();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function flushTopics() {
    const topics = [...staleTopics];
    staleTopics.clear();
    flushTimer = undefined;
    markTopicsStale(store, topics);
  }

  function queueStaleTopics(topics: readonly string[]) {
    topics.forEach((topic) => staleTopics.add(topic));
    flushTimer ??= setTimeout(flushTopics, COALESCING_WINDOW_MS);
  }

  const subscriptions = [
    realtime.subscribe<{ topic: string }>('changed', ({ topic }) => queueStaleTopics([topic])),
    realtime.subscribe('result', () => queueStaleTopics(RESULT_TOPICS)),
    realtime.subscribe('stream', () => queueStaleTopics(STREAM_TOPICS)),
    realtime.subscribe('resync', () => queueStaleTopics(addTagTypes)),
    realtime.subscribeToReconnect(() => queueStaleTopics(addTagTypes)),
  ];

  return () => {
    clearTimeout(flushTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
