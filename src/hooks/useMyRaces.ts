import { useListMyRacesQuery } from '../api/generated/endpoints';
import { useCurrentUser } from './useCurrentUser';

/** The events in which the user competes. The query is skipped while nobody is signed in. */
export function useMyRaces() {
  return useListMyRacesQuery(undefined, { skip: !useCurrentUser() });
}
