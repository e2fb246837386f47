import { View } from 'react-native';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';

import { createStyles, radius, shadows, spacing, type ColorName } from '../../theme';

import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ToastCardProps extends ToastConfigParams<{ action?: Action } | undefined> {
  icon: IconName;
  iconColor: ColorName;
}

function ToastCard({ text1, text2, props, hide, isVisible, icon, iconColor }: ToastCardProps) {
  const styles = useStyles();
  const action = props?.action;
  return (
    // The library keeps a dismissed toast mounted off screen.
    <View
      accessibilityRole="alert"
      aria-live="polite"
      aria-hidden={!isVisible}
      style={styles.toast}
    >
      <Icon name={icon} size={22} color={iconColor} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{text1}</Text>
        {text2 ? (
          <Text variant="caption" color="textSecondary">
            {text2}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button
          label={action.label}
          variant="ghost"
          size="small"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

export const toastConfig: ToastConfig = {
  success: (params) => <ToastCard {...params} icon="checkmark-circle" iconColor="accent" />,
  error: (params) => <ToastCard {...params} icon="alert-circle" iconColor="error" />,
  info: (params) => <ToastCard {...params} icon="information-circle" iconColor="info" />,
};

const useStyles = createStyles(({ colors, isDark }) => ({
  toast: {
    width: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    // A shadow does not show on a dark header.
    backgroundColor: isDark ? colors.surface : colors.card,
    ...shadows.floating,
  },
  text: { flex: 1, paddingVertical: spacing.lg },
}));
