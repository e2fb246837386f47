import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { type PositionFix, useListPositionsQuery } from '../api/generated/endpoints';
import { mergeNewestFixes } from '../utils/positions';
import { useServices } from './useServices';

const SNAPSHOT_INTERVAL_MS = 10_000;

export type PositionsById = ReadonlyMap<string, PositionFix>;

const NO_POSITIONS: PositionsById = new Map();

/**
 * Returns each competitor's newest fix, from the API and, while `isVisible`, from `position`
 * messages. The caller joins the event's room. Messages stay out of Redux, where each would run
 * every selector.
 */
export function useLivePositions(eventId: string, isVisible: boolean) {
  const { realtime, responseCache } = useServices();
  const query = useListPositionsQuery({ eventId });
  const [received, setReceived] = useState(NO_POSITIONS);
  const [snapshot, setSnapshot] = useState<{ fixes: PositionFix[]; savedAt: number }>();
  const snapshotKey = `positionSnapshot(${eventId})`;

  const { refetch } = query;
  useEffect(() => {
    if (!isVisible) return undefined;
    // Catches up on the time hidden. On mount it shares the query's own request.
    void refetch();
    return realtime.subscribeToPositions((fixes) => {
      const eventFixes = fixes.filter((fix) => fix.eventId === eventId);
      setReceived((current) => mergeNewestFixes(current, eventFixes));
    });
  }, [realtime, eventId, isVisible, refetch]);

  // The snapshot holds what the socket delivered after the last response, before a restart.
  const isSnapshotNewer = snapshot && snapshot.savedAt >= (query.fulfilledTimeStamp ?? 0);
  const storedFixes = isSnapshotNewer ? snapshot.fixes : query.currentData;
  const stored = useMemo(() => mergeNewestFixes(NO_POSITIONS, storedFixes ?? []), [storedFixes]);
  const positions = useMemo(() => mergeNewestFixes(stored, received.values()), [stored, received]);

  const saveSnapshot = useEffectEvent(() => {
    if (received.size === 0) return;
    void responseCache.write(snapshotKey, { data: [...positions.values()], savedAt: Date.now() });
  });

  useEffect(() => {
    void responseCache.read(snapshotKey).then((saved) => {
      if (saved) setSnapshot({ fixes: saved.data as PositionFix[], savedAt: saved.savedAt });
    });
    const timer = setInterval(saveSnapshot, SNAPSHOT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      saveSnapshot();
    };
  }, [responseCache, snapshotKey]);

  return { positions, query };
}
