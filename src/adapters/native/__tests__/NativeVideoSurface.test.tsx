import { act, render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';

import { NativeVideoSurface } from '../NativeVideoSurface';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: jest.fn(() => null) }));

const URL = 'https://video.example.org/live';

function renderSurface({ isPaused = false } = {}) {
  const player = Object.assign(new EventEmitter<Record<string, (payload: object) => void>>(), {
    status: 'idle',
    play: jest.fn(),
    pause: jest.fn(),
  });
  jest.mocked(useVideoPlayer).mockReturnValue(player as unknown as VideoPlayer);
  const handlers = { onStatusChange: jest.fn(), onPositionUpdate: jest.fn() };
  render(<NativeVideoSurface url={URL} isPaused={isPaused} isMuted={false} {...handlers} />);
  const emitStatus = (status: string) => act(() => player.emit('statusChange', { status }));
  return { player, emitStatus, ...handlers };
}

describe('NativeVideoSurface', () => {
  it('declares the source as HLS', () => {
    renderSurface();

    expect(jest.mocked(useVideoPlayer).mock.lastCall?.[0]).toEqual({
      uri: URL,
      contentType: 'hls',
    });
  });

  it('disables the native full-screen mode', () => {
    renderSurface();

    expect(jest.mocked(VideoView).mock.lastCall?.[0].fullscreenOptions).toEqual({ enable: false });
  });

  it('converts every status except idle', () => {
    const { emitStatus, onStatusChange } = renderSurface();

    ['loading', 'readyToPlay', 'idle', 'error'].forEach(emitStatus);

    expect(onStatusChange.mock.calls.flat()).toEqual(['loading', 'ready', 'error']);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with isPaused=%s starts playback %i times once ready', (isPaused, expectedCount) => {
    const { player, emitStatus } = renderSurface({ isPaused });

    emitStatus('readyToPlay');

    expect(player.play).toHaveBeenCalledTimes(expectedCount);
  });
});
