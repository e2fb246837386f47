import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RegistrationProgress } from '../../api/generated/endpoints';
import { Button } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { useCanPayInApp, usePayment } from './usePayment';

export function StatusActions({ registration }: { registration: RegistrationProgress }) {
  const { t } = useTranslation('registration');
  const format = useFormatters();
  const navigation = useNavigation<RootScreenProps<'RegistrationStatus'>['navigation']>();
  const { id: registrationId, eventId, status, registrationOpen } = registration;
  const canPayInApp = useCanPayInApp();
  const [payRegistration, payment] = usePayment(eventId);
  const openFlow = () => navigation.replace('Registration', { eventId });

  if (status === 'rejected' && registrationOpen) {
    return <Button label={t('summary.correct')} onPress={openFlow} style={styles.main} />;
  }
  if (status === 'draft' && registrationOpen) {
    return <Button label={t('summary.enterAgain')} onPress={openFlow} style={styles.main} />;
  }

  const amount = format.money(registration.amountDue, registration.currency);
  return (
    <>
      {status === 'submitted' && registrationOpen && (
        <Button label={t('review.edit')} variant="secondary" onPress={openFlow} />
      )}
      {status === 'submitted' && canPayInApp ? (
        <Button
          label={t('payment.pay', { amount })}
          isLoading={payment.isLoading}
          onPress={() => payRegistration({ registrationId })}
          style={styles.main}
        />
      ) : (
        <Button
          label={t('summary.openEvent')}
          variant={status === 'approved' ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('EventHub', { eventId }, { pop: true })}
          style={styles.main}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
