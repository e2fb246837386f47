import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListGroup, ListRow, Notice } from '../../components/ui';
import { useOwnOutboxEntries } from '../../hooks/useOwnOutboxEntries';
import { useOngoingSos } from '../../hooks/useOwnSos';
import { useServices } from '../../hooks/useServices';
import { useSharing } from '../../hooks/useSharing';

/** Names what has not reached the server, which a signed-out phone no longer sends. */
function UnsentDataWarnings() {
  const { t } = useTranslation('account');
  const hasSos = useOngoingSos() !== undefined;
  const fixCount = useSharing((state) => state.queuedFixCount);
  const timeCount = useOwnOutboxEntries().length;

  return (
    <>
      {hasSos && <Notice tone="danger" message={t('signOut.ongoingSos')} />}
      {fixCount > 0 && <Notice message={t('signOut.unsentFixes', { count: fixCount })} />}
      {timeCount > 0 && <Notice message={t('signOut.unsentTimes', { count: timeCount })} />}
    </>
  );
}

export function SignOutGroup() {
  const { t } = useTranslation('account');
  const { session } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title={t('signOut.label')}
          hasChevron={false}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmDialog
        visible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.label')}
        isDestructive
        onConfirm={session.signOut}
        onCancel={() => setIsConfirming(false)}
      >
        <UnsentDataWarnings />
      </ConfirmDialog>
    </>
  );
}
