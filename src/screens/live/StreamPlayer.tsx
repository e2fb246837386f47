import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import type { StreamRead } from '../../api/generated/endpoints';
import { MediaScreen } from '../../components/media/MediaScreen';
import { PlayDisc } from '../../components/media/PlayDisc';
import { Chip, EmptyState, IconButton, Text } from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppDispatch } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';
import { darkColors, spacing } from '../../theme';

import { StreamBadge } from './StreamBadge';
import { StreamUnavailable } from './StreamUnavailable';
import { usePlayback } from './usePlayback';

const CONTROLS_TIMEOUT_MS = 5000;

interface StreamPlayerProps {
  stream: StreamRead;
  stageTitle: string | undefined;
  isDataSaverEnabled: boolean;
  isMuted: boolean;
  onMutedChange: (isMuted: boolean) => void;
  onRestart: () => void;
}

/** The controls hide by themselves only while the video plays. */
function useControlsVisibility(isPlaying: boolean) {
  const [isRequested, setIsRequested] = useState(true);
  useEffect(() => {
    if (!isPlaying || !isRequested) return;
    const timer = setTimeout(() => setIsRequested(false), CONTROLS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, isRequested]);
  return { hasControls: isRequested || !isPlaying, toggle: () => setIsRequested(!isRequested) };
}

export function StreamPlayer(props: StreamPlayerProps) {
  const { stream, stageTitle, isDataSaverEnabled, isMuted, onMutedChange, onRestart } = props;
  const { t } = useTranslation('content');
  const dispatch = useAppDispatch();
  const { VideoSurface } = useAdapters();
  const playback = usePlayback(stream.hlsUrl, isDataSaverEnabled);
  const { rendition, status, isActive, isPaused } = playback;
  const { hasControls, toggle } = useControlsVisibility(status === 'ready' && !isPaused);

  // A paused live stream falls out of its window, so it resumes from the live edge.
  const togglePause = () =>
    isPaused && stream.isLive ? onRestart() : playback.setIsPaused(!isPaused);

  const controlsLabelKey = hasControls ? 'player.hideControls' : 'player.showControls';

  const topBar = (
    <>
      <View style={styles.fill}>
        <Text variant="subheading" accessibilityRole="header" numberOfLines={1}>
          {stream.title}
        </Text>
        {stageTitle && (
          <Text variant="caption" numberOfLines={1}>
            {stageTitle}
          </Text>
        )}
      </View>
      <StreamBadge isLive={stream.isLive} />
    </>
  );

  const bottomBar = (
    <View style={styles.controls}>
      {isActive && (
        <>
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'player.play' : 'player.pause')}
            variant="overlay"
            onPress={togglePause}
          />
          <IconButton
            icon={isMuted ? 'volume-mute' : 'volume-high'}
            label={t(isMuted ? 'player.unmute' : 'player.mute')}
            variant="overlay"
            onPress={() => onMutedChange(!isMuted)}
          />
        </>
      )}
      <Chip
        icon={isDataSaverEnabled ? 'checkmark' : 'cellular-outline'}
        label={t(rendition?.hasSound === false ? 'player.dataSaverSilent' : 'player.dataSaver')}
        selected={isDataSaverEnabled}
        onPress={() => dispatch(settingsChanged({ isDataSaverEnabled: !isDataSaverEnabled }))}
        style={styles.dataSaver}
      />
    </View>
  );

  return (
    <MediaScreen topBar={topBar} bottomBar={bottomBar} hasControls={hasControls}>
      {isActive && (
        <>
          {rendition && (
            <VideoSurface
              url={rendition.url}
              isPaused={isPaused}
              isMuted={isMuted}
              onStatusChange={playback.setStatus}
              onPositionUpdate={playback.reportPosition}
            />
          )}
          <Pressable
            accessibilityRole="button"
            accessibilityLabel={t(isPaused ? 'player.play' : controlsLabelKey)}
            onPress={isPaused ? togglePause : toggle}
            style={[StyleSheet.absoluteFill, styles.centre]}
          >
            {isPaused && <PlayDisc />}
            {status === 'loading' && !isPaused && (
              <ActivityIndicator size="large" color={darkColors.onMedia} />
            )}
          </Pressable>
        </>
      )}
      {status === 'error' && <StreamUnavailable isLive={stream.isLive} onRetry={onRestart} />}
      {status === 'ended' && (
        <EmptyState
          icon="flag-outline"
          tone="neutral"
          title={t('player.ended')}
          action={{ label: t('player.replay'), onPress: onRestart }}
        />
      )}
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dataSaver: { flexShrink: 1, marginLeft: 'auto' },
});
