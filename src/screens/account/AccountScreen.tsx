import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../../components/layout';
import { useCurrentUser } from '../../hooks/useCurrentUser';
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
      <PreferencesGroup />
      {user && <SignOutGroup />}
    </Screen>
  );
}
