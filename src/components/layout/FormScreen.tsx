import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '../../theme';
import { Footer } from './Footer';
import { Screen } from './Screen';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useBottomInset } from './useBottomInset';

interface FormScreenProps {
  header: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  hasUnsavedChanges?: boolean;
  offlineMessage?: string;
}

/** Keeps the focused field and the footer's buttons above the keyboard. */
export function FormScreen({
  header,
  children,
  footer,
  hasUnsavedChanges = false,
  offlineMessage,
}: FormScreenProps) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen header={header} offlineMessage={offlineMessage}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xxl }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
