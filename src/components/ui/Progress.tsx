import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing, useTheme } from '../../theme';

import { toneColors, type Tone } from './tones';

interface ProgressBarProps {
  /** The completed fraction, from 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone }: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const backgroundColor = tone ? colors[toneColors[tone].foreground] : colors.action;
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor }]} />
    </View>
  );
}

interface StepProgressProps {
  stepCount: number;
  /** Counted from 1. */
  currentStep: number;
}

export function StepProgress({ stepCount, currentStep }: StepProgressProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('stepProgress', { currentStep, stepCount })}
      style={styles.steps}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < currentStep && styles.reachedStep]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
  fill: { height: 6, borderRadius: radius.pill },
  steps: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  step: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.action },
}));
