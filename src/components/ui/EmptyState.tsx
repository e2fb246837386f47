import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';

import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toneColors, type Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone = 'accent' }: EmptyStateProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={44} color={foreground} />
      </View>
      <Text variant="heading" align="center" accessibilityRole="header">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, title, message }: ErrorStateProps) {
  const { t } = useTranslation('ui');
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('loadFailed.title')}
      message={message ?? t('loadFailed.message')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxxl,
  },
  disc: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
  message: { maxWidth: 300 },
  action: { minWidth: 160, marginTop: spacing.md },
});
