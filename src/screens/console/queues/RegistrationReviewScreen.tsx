import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type RegistrationRead, useGetRegistrationQuery } from '../../../api/generated/endpoints';
import { QueryView } from '../../../components/feedback/QueryView';
import { showSuccessToast } from '../../../components/feedback/toast';
import { Header, Screen } from '../../../components/layout';
import { RegistrationStatusBadge } from '../../../components/registration/RegistrationStatusBadge';
import { Button } from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';
import { GroupsSkeleton } from '../GroupsSkeleton';
import {
  ApprovalSheet,
  ExternalPaymentSheet,
  RejectionSheet,
  ReopeningSheet,
} from './decisionSheets';
import { RegistrationDetails } from './RegistrationDetails';

const decisionSheets = {
  approval: ApprovalSheet,
  rejection: RejectionSheet,
  externalPayment: ExternalPaymentSheet,
  reopening: ReopeningSheet,
};

interface Decision {
  kind: keyof typeof decisionSheets;
  registration: RegistrationRead;
}

export function RegistrationReviewScreen(props: RootScreenProps<'RegistrationReview'>) {
  const { route, navigation } = props;
  const { t } = useTranslation('registration');
  const query = useGetRegistrationQuery({ registrationId: route.params.registrationId });
  const [decision, setDecision] = useState<Decision | null>(null);
  const registration = query.currentData;

  function renderFooter() {
    if (!registration || registration.status === 'draft') return null;
    if (registration.status === 'approved' || registration.status === 'rejected') {
      return (
        <Button
          label={t(`reopening.${registration.status}.action`)}
          icon="arrow-undo-outline"
          variant="secondary"
          onPress={() => setDecision({ kind: 'reopening', registration })}
          style={styles.mainAction}
        />
      );
    }
    const kind = registration.status === 'paid' ? 'approval' : 'externalPayment';
    return (
      <>
        <Button
          label={t('rejection.action')}
          variant="dangerOutline"
          onPress={() => setDecision({ kind: 'rejection', registration })}
        />
        <Button
          label={t(`${kind}.action`)}
          onPress={() => setDecision({ kind, registration })}
          style={styles.mainAction}
        />
      </>
    );
  }

  function renderSheet({ kind, registration: openedRegistration }: Decision) {
    const DecisionSheet = decisionSheets[kind];
    const finishDecision = () => {
      setDecision(null);
      showSuccessToast(t(`${kind}.done`, { name: openedRegistration.name }));
      const isDecided = kind === 'approval' || kind === 'rejection';
      if (isDecided && navigation.canGoBack()) navigation.goBack();
    };
    return (
      <DecisionSheet
        registration={openedRegistration}
        onSuccess={finishDecision}
        onClose={() => setDecision(null)}
      />
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('detail.title')}
          subtitle={registration?.eventName}
          trailing={registration && <RegistrationStatusBadge status={registration.status} />}
        />
      }
      footer={renderFooter()}
      isScrollable
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<GroupsSkeleton rowCounts={[1, 4, 2]} />}>
        {(data) => <RegistrationDetails registration={data} />}
      </QueryView>
      {decision && renderSheet(decision)}
    </Screen>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 1 } });
