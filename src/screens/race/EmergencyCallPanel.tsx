import { useTranslation } from 'react-i18next';

import { startCall } from '../../components/sos/phoneLinks';
import { Button } from '../../components/ui';
import { CrewPanel } from './CrewPanel';

/** The way to race control that works without a sign-in. */
export function EmergencyCallPanel({ phoneNumber }: { phoneNumber: string | null }) {
  const { t } = useTranslation('sos');

  return (
    <CrewPanel
      race={undefined}
      icon="call"
      iconColor="error"
      title={t('emergencyCall.title')}
      message={t(phoneNumber ? 'emergencyCall.message' : 'noEmergencyNumber')}
    >
      {phoneNumber ? (
        <Button
          label={t('call', { phoneNumber })}
          variant="danger"
          onPress={() => startCall(phoneNumber)}
        />
      ) : null}
    </CrewPanel>
  );
}
