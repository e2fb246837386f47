import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../../components/layout';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { OfflinePacksGroup } from './OfflinePacksGroup';
import { PreferencesGroup } from './PreferencesGroup';
import { ProfileCard } from './ProfileCard';
import { SignInCard } from './SignInCard';
import { SignOutGroup } from './SignOutGroup';

export function AccountScreen() {
  const { t } = useTranslation('account');
  const user = useCurrentUser();

  return (
    <Screen header={<Header title={t('title')} size="large" />} isScrollable>
      {user ? <ProfileCard user={user} /> : <SignInCard />}
      <OfflinePacksGroup />
      <PreferencesGroup />
      {user && <SignOutGroup />}
    </Screen>
  );
}
