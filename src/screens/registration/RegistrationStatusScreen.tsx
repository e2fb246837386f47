import { useTranslation } from 'react-i18next';

import { getErrorCode, isNetworkError } from '../../api/errors';
import type { RegistrationProgress } from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { Header, Screen } from '../../components/layout';
import { PriceSummary } from '../../components/registration/PriceSummary';
import { RegistrationStatusBadge } from '../../components/registration/RegistrationStatusBadge';
import { EmptyState, Notice, Skeleton } from '../../components/ui';
import { useMyRegistrations } from '../../hooks/useMyRegistrations';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { RootScreenProps } from '../../navigation/types';
import { radius } from '../../theme';
import { PaymentInstructions } from './PaymentInstructions';
import { StatusActions } from './StatusActions';
import { StatusSummary } from './StatusSummary';
import { StatusTimeline } from './StatusTimeline';
import { useCanPayInApp, usePayment } from './usePayment';
import { WithdrawButton } from './WithdrawButton';

const skeleton = [170, 230, 130].map((height) => (
  <Skeleton key={height} height={height} borderRadius={radius.lg} />
));

function PaymentNotice({ registration }: { registration: RegistrationProgress }) {
  const { t } = useTranslation('registration');
  const canPayInApp = useCanPayInApp();
  const [, { error }] = usePayment(registration.eventId);

  if (!canPayInApp || getErrorCode(error) === 'payment_unavailable') {
    return <PaymentInstructions instructions={registration.paymentInstructions} />;
  }
  if (!error) return null;
  // Without a response, the charge may have gone through.
  const message = isNetworkError(error) ? t('errors.payment_timeout') : getErrorMessage(error);
  return <Notice tone="danger" title={t('payment.failed')} message={message} />;
}

export function RegistrationStatusScreen({ route }: RootScreenProps<'RegistrationStatus'>) {
  const { t } = useTranslation('registration');
  const query = useMyRegistrations();
  const registration = query.currentData?.find(({ eventId }) => eventId === route.params.eventId);

  function renderContent() {
    if (!registration) {
      if (query.isFetching) return skeleton;
      return (
        <EmptyState
          icon="document-text-outline"
          tone="neutral"
          title={t('summary.missing.title')}
          message={t('summary.missing.message')}
          action={{ label: t('summary.missing.refresh'), onPress: query.refetch }}
        />
      );
    }
    return (
      <>
        {registration.status === 'submitted' && <PaymentNotice registration={registration} />}
        <StatusSummary registration={registration} />
        <StatusTimeline registration={registration} />
        <PriceSummary price={registration} />
        <WithdrawButton registration={registration} />
      </>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('summary.title')}
          subtitle={registration?.eventName}
          trailing={registration && <RegistrationStatusBadge status={registration.status} />}
        />
      }
      footer={registration && <StatusActions registration={registration} />}
      isScrollable
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={skeleton}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}
