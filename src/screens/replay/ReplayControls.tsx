import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useBottomInset } from '../../components/layout';
import { IconButton, SegmentedControl, Text } from '../../components/ui';
import {
  createStyles,
  MAX_INSTRUMENT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
  useTheme,
} from '../../theme';
import { formatDuration } from '../../utils/format';
import { SPEEDS, type Playback } from './useReplayPlayback';

interface ReplayControlsProps {
  playback: Playback;
  durationS: number;
  caption: string;
}

export function ReplayControls({ playback, durationS, caption }: ReplayControlsProps) {
  const { t } = useTranslation('control');
  const { colors } = useTheme();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const idleAction = playback.isAtEnd ? 'restart' : 'play';
  const action = playback.isPlaying ? 'pause' : idleAction;
  const elapsed = formatDuration(Math.floor(playback.timeS) * 1000);

  return (
    <View style={[styles.panel, { paddingBottom: bottomInset + spacing.lg }]}>
      <View style={styles.row}>
        <IconButton
          variant="filled"
          size={56}
          icon={action === 'restart' ? 'refresh' : action}
          label={t(`replay.${action}`)}
          onPress={playback.togglePlayback}
        />
        <View style={styles.clock}>
          <Text variant="display" maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}>
            {elapsed}
            <Text variant="bodyStrong" color="textSecondary">
              {` / ${formatDuration(durationS * 1000)}`}
            </Text>
          </Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
        {playback.isBuffering && (
          <ActivityIndicator accessibilityLabel={t('replay.loading')} color={colors.accent} />
        )}
      </View>
      <Slider
        accessibilityLabel={t('replay.scrubber')}
        accessibilityValue={{ text: elapsed }}
        maximumValue={durationS}
        value={playback.timeS}
        tapToSeek
        onValueChange={playback.setTimeS}
        onSlidingStart={() => playback.setIsScrubbing(true)}
        onSlidingComplete={(timeS) => {
          playback.setTimeS(timeS);
          playback.setIsScrubbing(false);
        }}
        minimumTrackTintColor={colors.action}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.action}
        style={styles.scrubber}
      />
      <SegmentedControl
        options={SPEEDS.map((speed) => ({ value: speed, label: t('replay.speed', { speed }) }))}
        value={playback.speed}
        onChange={playback.setSpeed}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { gap: spacing.xs, padding: spacing.lg, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  clock: { flex: 1 },
  scrubber: { height: MIN_TOUCH_SIZE },
}));
