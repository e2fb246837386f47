import { act, renderHook } from '@testing-library/react-native';

import type { VideoStatus } from '../../../adapters/videoSurface';
import { STALL_TIMEOUT_MS, usePlayback } from '../usePlayback';

jest.mock('../../../hooks/useAdapters', () => ({ useAdapters: () => ({}) }));
jest.useFakeTimers();

function renderPlayback(status: VideoStatus) {
  const { result } = renderHook(() => usePlayback('https://video.example.org/main.m3u8', false));
  act(() => result.current.setStatus(status));
  return result;
}

/** Reports each position, over a period that is longer than the timeout. */
function reportPositions(playback: ReturnType<typeof renderPlayback>, ...positions: number[]) {
  for (const seconds of positions) {
    act(() => playback.current.reportPosition(seconds));
    act(() => jest.advanceTimersByTime(STALL_TIMEOUT_MS * 0.6));
  }
}

describe('usePlayback', () => {
  it('keeps playing while the position advances', () => {
    const playback = renderPlayback('ready');

    reportPositions(playback, 1, 2);

    expect(playback.current.status).toBe('ready');
  });

  it('fails when the position of a ready player stops', () => {
    const playback = renderPlayback('ready');

    reportPositions(playback, 1, 1);

    expect(playback.current.status).toBe('error');
  });

  it('fails after buffering too long, even if the position moves', () => {
    const playback = renderPlayback('loading');

    reportPositions(playback, 1, 2);

    expect(playback.current.status).toBe('error');
  });

  it('does not time out while paused', () => {
    const playback = renderPlayback('ready');
    act(() => playback.current.setIsPaused(true));

    reportPositions(playback, 1, 1);

    expect(playback.current.status).toBe('ready');
  });
});
