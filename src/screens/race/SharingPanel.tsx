import { useTranslation } from 'react-i18next';

import type { Race } from '../../api/generated/endpoints';
import { Button, HoldButton, type IconName } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useSharingStatus } from '../../hooks/useSharingStatus';
import type { SharingStatus } from '../../services/sharing/sharingStatus';
import { CrewPanel } from './CrewPanel';
import { PermissionSheet } from './PermissionSheet';
import { SharingReadouts } from './SharingReadouts';
import { useSharingStart } from './useSharingStart';

const statusIcons: Record<SharingStatus, IconName> = {
  off: 'eye-off-outline',
  searching: 'locate-outline',
  storing: 'cloud-offline-outline',
  on: 'radio-outline',
};

/** Without `race` it can only stop sharing. */
export function SharingPanel({ race }: { race?: Race }) {
  const { t } = useTranslation('race');
  const { sharing } = useServices();
  const status = useSharingStatus();
  const start = useSharingStart(race);

  return (
    <>
      <CrewPanel
        race={race}
        icon={statusIcons[status]}
        iconColor={status === 'off' ? 'panelTextSecondary' : 'warning'}
        title={t(`sharing.status.${status}.title`)}
        message={t(`sharing.status.${status}.message`)}
      >
        {status === 'off' ? (
          <Button label={t('sharing.start')} icon="radio" size="large" onPress={start.begin} />
        ) : (
          <>
            <HoldButton
              label={t('sharing.holdToStop')}
              confirmLabel={t('sharing.stop')}
              variant="warning"
              size="medium"
              icon="stop"
              onConfirm={() => sharing.stop()}
            />
            <SharingReadouts />
          </>
        )}
      </CrewPanel>
      {start.problem && (
        <PermissionSheet
          problem={start.problem}
          onContinue={start.continueAfterExplanation}
          onClose={start.cancel}
        />
      )}
    </>
  );
}
