import { useEffect } from 'react';

import { useGetMeQuery } from '../api/generated/endpoints';
import { useCurrentUser } from './useCurrentUser';
import { useServices } from './useServices';

/** Keeps the session's user current, for example after an organizer approves a new role. */
export function useUserSync(): void {
  const { session } = useServices();
  const { currentData: user, status } = useGetMeQuery(undefined, { skip: !useCurrentUser() });

  useEffect(() => {
    // Only a fulfilled query is newer than the session; a restored response can be older.
    if (user && status === 'fulfilled') void session.updateUser(user);
  }, [session, user, status]);
}
