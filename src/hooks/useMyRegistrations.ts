import { useListMyRegistrationsQuery } from '../api/generated/endpoints';
import { useCurrentUser } from './useCurrentUser';

/** The user's registrations, newest first. The query is skipped while nobody is signed in. */
export function useMyRegistrations() {
  return useListMyRegistrationsQuery(undefined, { skip: !useCurrentUser() });
}
