import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMyPressRequestQuery } from '../../api/generated/endpoints';
import { Badge, ListGroup, ListRow } from '../../components/ui';
import type { User } from '../../services/session/credentials';
import { OfflinePacksRow } from './OfflinePacksRow';
import { PressRequestSheet } from './PressRequestSheet';

const statusTones = {
  pending: 'warning',
  approved: 'accent',
  rejected: 'danger',
  revoked: 'neutral',
} as const;

export function AccessGroup({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const request = useGetMyPressRequestQuery().currentData?.request ?? null;
  const [isRequesting, setIsRequesting] = useState(false);
  const status = user.pressApproved ? 'approved' : request?.status;
  const canRequest = status !== 'pending' && status !== 'approved';

  return (
    <>
      <ListGroup>
        {/* Organizers have the Console in the Entries tab's position. */}
        {user.role === 'organizer' && (
          <ListRow
            icon="document-text-outline"
            title={t('myEntries')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Entries' })}
          />
        )}
        <OfflinePacksRow />
        <ListRow
          icon="camera-outline"
          title={t(status ? 'press.title' : 'press.request')}
          subtitle={t(`press.hints.${status ?? 'none'}`)}
          trailing={
            status && <Badge label={t(`press.status.${status}`)} tone={statusTones[status]} />
          }
          onPress={canRequest ? () => setIsRequesting(true) : undefined}
        />
      </ListGroup>
      {isRequesting && (
        <PressRequestSheet
          isNameMissing={!user.displayName}
          previousRequest={request}
          onClose={() => setIsRequesting(false)}
        />
      )}
    </>
  );
}
