import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { getSosProgress, isUndelivered, type OutgoingSos } from '../../services/sos/outgoingSos';
import { Badge } from '../ui';

/** A locked phone retries only when it gets a position, and it may have no permission or no sky. */
function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function OwnSosIndicator({ sos }: { sos: OutgoingSos }) {
  const { t } = useTranslation('sos');
  const status = t(`progress.${getSosProgress(sos)}.title`);

  return (
    <>
      {isUndelivered(sos) && <KeepAwake />}
      <Badge label={t('statusLabel', { status })} tone="live" icon="alert-circle" />
    </>
  );
}
