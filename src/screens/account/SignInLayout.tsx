import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormScreen, Header } from '../../components/layout';
import { Card, Logo, Text } from '../../components/ui';
import { spacing } from '../../theme';

interface SignInLayoutProps {
  title: string;
  message: string;
  /** Returns to the previous step; without it the header closes the screen. */
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInLayout({ title, message, onBack, footer, children }: SignInLayoutProps) {
  const { t } = useTranslation();

  return (
    <FormScreen
      header={
        <Header title={t('signIn')} leading={onBack ? 'back' : 'close'} onLeadingPress={onBack} />
      }
      footer={footer}
    >
      <View style={styles.introduction}>
        <Logo size={64} />
        <Text variant="title" align="center" accessibilityRole="header" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
      <Card style={styles.card}>{children}</Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm },
  message: { alignSelf: 'stretch' },
  card: { gap: spacing.md },
});
