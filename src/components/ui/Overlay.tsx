import { createContext, type ReactNode, use, useEffect } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createStyles } from '../../theme';

const FADE_TIMING = { duration: 150 };

/** A native modal covers the whole app, so it draws the app's toasts and alarm again, on top. */
export const OverlayNoticesContext = createContext<(dismissOverlay: () => void) => ReactNode>(
  () => null,
);

interface OverlayProps {
  onDismiss: () => void;
  /** When true, the backdrop closes only the keyboard. */
  hasUnsavedInput?: boolean;
  alignment: 'center' | 'flex-end';
  children: ReactNode;
}

/** The modal layer of sheets and dialogs. Its backdrop and Android's back button dismiss it. */
export function Overlay({ onDismiss, hasUnsavedInput, alignment, children }: OverlayProps) {
  const styles = useStyles();
  const renderNotices = use(OverlayNoticesContext);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withTiming(1, FADE_TIMING)), [opacity]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS refuses the next dialog, picker or share sheet while a modal is still animating out.
      animationType="none"
      // The default is portrait only, and the photo viewer and the player rotate.
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      {/* On Android a modal is a separate window, which the app's gesture root does not cover. */}
      <GestureHandlerRootView>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]} />
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onDismiss}
          style={[styles.content, { justifyContent: alignment }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={hasUnsavedInput ? () => Keyboard.dismiss() : onDismiss}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
        {renderNotices(onDismiss)}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flex: 1 },
}));
