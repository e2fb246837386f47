import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { createStyles } from '../../theme';

interface OverlayProps {
  onDismiss: () => void;
  alignment: 'center' | 'flex-end';
  children: ReactNode;
}

/** The modal layer of sheets and dialogs. Its backdrop and Android's back button dismiss it. */
export function Overlay({ onDismiss, alignment, children }: OverlayProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onDismiss}
        style={[styles.backdrop, { justifyContent: alignment }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
