import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui';
import { useOwnSos } from '../../hooks/useOwnSos';
import { useServices } from '../../hooks/useServices';

/** Tells the crew of an SOS that ended without their doing, until they have read it. */
export function SosOutcomeNotice() {
  const { t } = useTranslation('sos');
  const { sos } = useServices();
  const ownSos = useOwnSos();
  if (ownSos?.status !== 'closed' && ownSos?.status !== 'refused') return null;

  return (
    <Notice
      tone={ownSos.status === 'refused' ? 'danger' : 'info'}
      title={t('statusLabel', { status: t(`progress.${ownSos.status}.title`) })}
      message={t(`progress.${ownSos.status}.message`)}
      action={{ label: t('done'), onPress: () => sos.dismiss(ownSos.clientId) }}
    />
  );
}
