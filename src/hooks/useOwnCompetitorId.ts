import { skipToken } from '@reduxjs/toolkit/query';

import { useListCompetitorsQuery } from '../api/generated/endpoints';
import { useCurrentUser } from './useCurrentUser';

/** Returns the id under which the signed-in user races in the event, if they do. */
export function useOwnCompetitorId(eventId: string | undefined): string | undefined {
  const user = useCurrentUser();
  const { currentData } = useListCompetitorsQuery(user && eventId ? { eventId } : skipToken);
  return currentData?.find(({ userId }) => userId === user?.id)?.id;
}
