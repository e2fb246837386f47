import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoSurfaceProps } from '../videoSurface';

export function NativeVideoSurface({
  url,
  isPaused,
  isMuted,
  onStatusChange,
  onPositionUpdate,
}: VideoSurfaceProps) {
  // Without `contentType`, a playlist whose URL does not end in .m3u8 is not recognized.
  const player = useVideoPlayer({ uri: url, contentType: 'hls' }, (createdPlayer) => {
    createdPlayer.timeUpdateEventInterval = 1;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEventListener(player, 'timeUpdate', ({ currentTime }) => onPositionUpdate(currentTime));
  useEventListener(player, 'playToEnd', () => onStatusChange('ended'));

  useEffect(() => {
    // `idle` precedes loading and, on Android, follows `playToEnd`; neither needs a report.
    if (status !== 'idle') onStatusChange(status === 'readyToPlay' ? 'ready' : status);
  }, [status, onStatusChange]);

  useEffect(() => {
    if (isPaused) player.pause();
    else if (status === 'readyToPlay') player.play();
  }, [player, status, isPaused]);

  useEffect(() => {
    // eslint-disable-next-line react-hooks/immutability -- expo-video's API is property assignment.
    player.muted = isMuted;
  }, [player, isMuted]);

  return (
    <VideoView
      player={player}
      style={styles.video}
      contentFit="contain"
      nativeControls={false}
      // Android's own full screen pauses JavaScript, which would disable the stall timeout.
      fullscreenOptions={{ enable: false }}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
