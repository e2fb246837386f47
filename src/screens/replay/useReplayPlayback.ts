import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import { useGetReplayWindowQuery } from '../../api/generated/endpoints';

export const SPEEDS = [10, 30, 120, 360] as const;
export type Speed = (typeof SPEEDS)[number];

const FRAME_INTERVAL_MS = 125;
/** Bounds the jump after the app was in the background. */
const MAX_FRAME_DURATION_MS = 1000;
/** A window lasts at least this long on screen, which leaves time to load the next. */
const WINDOW_PLAYING_TIME_S = 10;
const MIN_SPAN_S = 300;
/** A drag crosses hours in a second, so it uses a few coarse windows. */
const SCRUBBING_SPAN_S = 4 * 3600;
const WINDOW_OPTIONS = { refetchOnMountOrArgChange: false };

interface PlaybackOptions {
  stageId: string;
  durationS: number;
  /** The competitors who start together; empty for the whole field in real time. */
  alignedIds: string[];
}

/** The replay's clock, and the tracks around its time. The clock waits while they load. */
export function useReplayPlayback({ stageId, durationS, alignedIds }: PlaybackOptions) {
  const [timeS, setTimeS] = useState(0);
  const [speed, setSpeed] = useState<Speed>(120);
  const [isPaused, setIsPaused] = useState(true);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const isAtEnd = timeS >= durationS;
  const isPlaying = !isPaused && !isAtEnd;

  const playingSpanS = Math.max(MIN_SPAN_S, speed * WINDOW_PLAYING_TIME_S);
  const spanS = isScrubbing ? SCRUBBING_SPAN_S : playingSpanS;
  const fromS = Math.floor(timeS / spanS) * spanS;
  const args = { stageId, fromS, spanS, alignedIds: alignedIds.join(',') || null };
  const query = useGetReplayWindowQuery(args, WINDOW_OPTIONS);
  const isFocused = useIsFocused();
  const isAdvancing = isPlaying && isFocused && !isScrubbing && query.currentData !== undefined;
  const isPrefetching = isAdvancing && fromS + spanS <= durationS;
  useGetReplayWindowQuery(
    isPrefetching ? { ...args, fromS: fromS + spanS } : skipToken,
    WINDOW_OPTIONS,
  );

  useEffect(() => {
    if (!isAdvancing) return;
    let previousMs = performance.now();
    const timer = setInterval(() => {
      const elapsedMs = Math.min(performance.now() - previousMs, MAX_FRAME_DURATION_MS);
      previousMs = performance.now();
      setTimeS((current) => Math.min(current + (speed * elapsedMs) / 1000, durationS));
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAdvancing, speed, durationS]);

  return {
    timeS,
    setTimeS,
    speed,
    setSpeed,
    isPlaying,
    isAtEnd,
    setIsScrubbing,
    // `data` keeps the previous window on the map until the next one arrives.
    tracks: query.data?.tracks ?? [],
    isBuffering: query.isFetching && !query.currentData,
    hasFailed: query.isError && !query.isFetching && !query.currentData,
    retry: () => void query.refetch(),
    togglePlayback() {
      if (isAtEnd) setTimeS(0);
      setIsPaused(isPlaying);
    },
  };
}

export type Playback = ReturnType<typeof useReplayPlayback>;
