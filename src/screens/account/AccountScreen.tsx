import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../../components/layout';
import { ListGroup } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { AccessGroup } from './AccessGroup';
import { DeletionGroup, PendingDeletionNotice } from './DeletionGroup';
import { OfflinePacksRow } from './OfflinePacksRow';
import { PreferencesGroup } from './PreferencesGroup';
import { ProfileCard } from './ProfileCard';
import { SignInCard } from './SignInCard';
import { SignOutGroup } from './SignOutGroup';

export function AccountScreen() {
  const { t } = useTranslation('account');
  const user = useCurrentUser();

  return (
    <Screen header={<Header title={t('title')} size="large" />} isScrollable>
      {user?.deletionRequestedAt && (
        <PendingDeletionNotice requestedAt={user.deletionRequestedAt} />
      )}
      {user ? <ProfileCard user={user} /> : <SignInCard />}
      {user ? (
        <AccessGroup user={user} />
      ) : (
        <ListGroup>
          <OfflinePacksRow />
        </ListGroup>
      )}
      <PreferencesGroup />
      {user && <SignOutGroup />}
      {user && !user.deletionRequestedAt && <DeletionGroup />}
    </Screen>
  );
}
