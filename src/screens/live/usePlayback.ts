import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Adapters } from '../../adapters/types';
import type { VideoStatus } from '../../adapters/videoSurface';
import { useAdapters } from '../../hooks/useAdapters';
import { findLowestRendition, type Rendition } from '../../utils/hlsPlaylist';

/** Neither phone's player reports a stall as an error, so a frozen picture is timed here. */
export const STALL_TIMEOUT_MS = 15_000;

async function fetchLowestRendition(fetch: Adapters['fetch'], url: string, signal: AbortSignal) {
  const response = await fetch(new Request(url, { signal }));
  if (!response.ok) throw new Error(`GET of the playlist returned status=${response.status}`);
  // After a redirect, the variants' URLs are relative to the final address.
  const rendition = findLowestRendition(await response.text(), response.url || url);
  return rendition ?? { url, hasSound: true };
}

/** One attempt to play `hlsUrl`. A retry or a changed argument needs a new component instance. */
export function usePlayback(hlsUrl: string, isDataSaverEnabled: boolean) {
  const { fetch } = useAdapters();
  // Given the whole playlist, the player adapts to the network by itself.
  const [rendition, setRendition] = useState<Rendition | null>(
    isDataSaverEnabled ? null : { url: hlsUrl, hasSound: true },
  );
  const [status, setStatus] = useState<VideoStatus>('loading');
  const [isPaused, setIsPaused] = useState(false);
  const [playedSeconds, setPlayedSeconds] = useState(0);

  const needsRendition = rendition === null && status === 'loading';
  useEffect(() => {
    if (!needsRendition) return;
    const controller = new AbortController();
    fetchLowestRendition(fetch, hlsUrl, controller.signal).then(setRendition, () => {
      if (!controller.signal.aborted) setStatus('error');
    });
    return () => controller.abort();
  }, [needsRendition, fetch, hlsUrl]);

  const isActive = status === 'loading' || status === 'ready';
  const shouldAdvance = isActive && !isPaused;
  useEffect(() => {
    if (!shouldAdvance) return;
    const timer = setTimeout(() => setStatus('error'), STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [shouldAdvance, playedSeconds]);

  // The system pauses a player in the background, which must not count as a stall.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setIsPaused(true);
    });
    return () => subscription.remove();
  }, []);

  // On Android the position also moves during a stall, as the live window slides.
  const reportPosition = (seconds: number) => {
    if (status === 'ready') setPlayedSeconds(seconds);
  };

  return { rendition, status, isActive, isPaused, setIsPaused, setStatus, reportPosition };
}
