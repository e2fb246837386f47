import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListGroup, ListRow } from '../../components/ui';
import { useServices } from '../../hooks/useServices';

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
      />
    </>
  );
}
