import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  type SosAlertRead,
  useCloseSosAlertMutation,
  useGetSosAlertQuery,
} from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { showErrorToast } from '../../components/feedback/toast';
import { Header, Screen } from '../../components/layout';
import { AcknowledgeButton } from '../../components/sos/AcknowledgeButton';
import { Button, ConfirmDialog, Skeleton, SkeletonList } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { radius } from '../../theme';
import { MedicalGroup, NearestVehiclesGroup, TimelineGroup } from './SosDetailGroups';
import { SosPositionCard } from './SosPositionCard';
import { SosStatusBadge } from './SosStatusBadge';

/** The nearest vehicles keep moving, and their fixes announce no change to the alert. */
const POLL_INTERVAL_MS = 15_000;

function SosActions({ alert }: { alert: SosAlertRead }) {
  const { t } = useTranslation('sos');
  const [closeAlert, { isLoading }] = useCloseSosAlertMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmClose() {
    await closeAlert({ alertId: alert.id }).unwrap().catch(showErrorToast);
    setIsConfirming(false);
  }

  return (
    <>
      {alert.status === 'open' && <AcknowledgeButton alertId={alert.id} style={styles.button} />}
      <Button
        label={t('close.action')}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('close.title')}
        message={t('close.message')}
        confirmLabel={t('close.confirm')}
        isLoading={isLoading}
        onConfirm={confirmClose}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function SosAlertScreen({ route }: RootScreenProps<'SosAlert'>) {
  const { t } = useTranslation('sos');
  const { alertId } = route.params;
  const query = useGetSosAlertQuery({ alertId }, { pollingInterval: POLL_INTERVAL_MS });
  const alert = query.currentData;
  const isActive = alert?.endedAt === null;

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={alert ? t(`kind.${alert.kind}`) : t('alert.title')}
          subtitle={alert?.eventName}
          trailing={alert && <SosStatusBadge status={alert.status} />}
        />
      }
      footer={isActive && <SosActions key={alertId} alert={alert} />}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={320} borderRadius={radius.lg} />
            <SkeletonList rowCount={3} />
          </>
        }
      >
        {(loadedAlert) => (
          <>
            <SosPositionCard key={alertId} alert={loadedAlert} />
            <MedicalGroup alert={loadedAlert} />
            {isActive && loadedAlert.position && <NearestVehiclesGroup alert={loadedAlert} />}
            <TimelineGroup alert={loadedAlert} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
