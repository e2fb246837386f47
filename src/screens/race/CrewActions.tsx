import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SosButton } from '../../components/sos/SosButton';
import { Button } from '../../components/ui';
import { radius, spacing } from '../../theme';

/** Pinned under the content, so that SOS is in reach without scrolling on any phone. */
export function CrewActions({ eventId }: { eventId: string }) {
  const { t } = useTranslation('race');
  const navigation = useNavigation();

  return (
    <View style={styles.actions}>
      <Button
        label={t('navigate')}
        icon="navigate"
        variant="secondary"
        size="large"
        onPress={() => navigation.navigate('Navigation', { eventId })}
        style={styles.navigate}
      />
      <SosButton eventId={eventId} style={styles.sos} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin clears the tab bar's raised button.
  actions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.lg,
  },
  navigate: { flexGrow: 1, borderRadius: radius.lg },
  // With large text this width no longer fits, and SOS takes a row of its own.
  sos: { flexGrow: 1, flexBasis: 132, borderRadius: radius.lg },
});
