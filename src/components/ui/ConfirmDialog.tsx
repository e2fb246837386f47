import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStyles, spacing } from '../../theme';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  if (!visible) return null;
  return (
    <Overlay alignment="center" onDismiss={onCancel}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text variant="heading" accessibilityRole="header">
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={onCancel} />
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, paddingBottom: spacing.md },
}));
