import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type RegistrationRead, useListPaymentsQuery } from '../../../api/generated/endpoints';
import { DriverFacts, VehicleFacts } from '../../../components/registration/entryFacts';
import { EntryPlate } from '../../../components/registration/EntryPlate';
import { Fact, FactCard } from '../../../components/registration/FactCard';
import { PriceSummary } from '../../../components/registration/PriceSummary';
import { Avatar, Card, Notice, Text } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/format';

function PaymentLog({ registrationId }: { registrationId: string }) {
  const { t } = useTranslation('registration');
  const format = useFormatters();
  const { currentData: payments = [] } = useListPaymentsQuery({ registrationId });

  return payments.map(({ id, method, status, amount, currency, reference, attemptedAt }) => (
    <Text key={id} variant="caption" color="textSecondary" selectable>
      {joinDetails(
        t(`detail.payments.${status === 'pending' ? status : method}`, {
          amount: format.money(amount, currency),
        }),
        format.dateTime(attemptedAt),
        reference,
      )}
    </Text>
  ));
}

export function RegistrationDetails({ registration }: { registration: RegistrationRead }) {
  const { t } = useTranslation('registration');
  const format = useFormatters();
  const { name, photoUrl, categoryColour, rejectReason, status, decidedAt } = registration;

  return (
    <>
      <Card style={styles.applicant}>
        <View style={styles.identity}>
          <Avatar name={name} uri={photoUrl} color={categoryColour} size={48} />
          <Text variant="heading" style={styles.name}>
            {name}
          </Text>
          <EntryPlate registration={registration} />
        </View>
        <View>
          <Text selectable>{registration.email}</Text>
          <Text variant="caption" color="textSecondary">
            {t('detail.submittedAt', { time: format.dateTime(registration.submittedAt) })}
          </Text>
        </View>
      </Card>
      {rejectReason ? (
        <Notice tone="danger" title={t('rejection.reason')} message={rejectReason} />
      ) : null}
      {status === 'draft' && decidedAt ? (
        <Notice message={t('detail.withdrawn', { time: format.dateTime(decidedAt) })} />
      ) : null}
      <FactCard title={t('driver.title')}>
        <DriverFacts driver={registration} />
      </FactCard>
      <FactCard title={t('vehicle.title')}>
        <Fact label={t('category.title')} value={registration.categoryName} />
        <VehicleFacts vehicle={registration} />
      </FactCard>
      <PriceSummary price={registration}>
        <PaymentLog registrationId={registration.id} />
      </PriceSummary>
    </>
  );
}

const styles = StyleSheet.create({
  applicant: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
