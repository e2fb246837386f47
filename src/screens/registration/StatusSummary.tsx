import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RegistrationProgress } from '../../api/generated/endpoints';
import { EntryPlate } from '../../components/registration/EntryPlate';
import { Card, Divider, Notice, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';

export function StatusSummary({ registration }: { registration: RegistrationProgress }) {
  const { t } = useTranslation('registration');
  const { status, raceNumber, rejectReason, registrationOpen } = registration;
  const key = status === 'rejected' && !registrationOpen ? 'rejectedAndClosed' : status;

  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.heading}>
        <Text variant="display" accessibilityRole="header">
          {t(`summary.${key}.title`)}
        </Text>
        <Text color="textSecondary">{t(`summary.${key}.message`, { raceNumber })}</Text>
      </View>
      {rejectReason ? (
        <Notice tone="danger" title={t('summary.reason')} message={rejectReason} />
      ) : null}
      <Divider />
      <View style={styles.crew}>
        <EntryPlate registration={registration} />
        <View style={styles.crewText}>
          <Text variant="bodyStrong">{registration.name}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(registration.categoryName, registration.vehicle)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { gap: spacing.xs },
  crew: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  crewText: { flex: 1 },
});
