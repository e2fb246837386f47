import { useMemo } from 'react';

import { useAppSelector } from '../store/hooks';
import type { OutboxEntry } from '../store/timeOutboxSlice';
import { useCurrentUser } from './useCurrentUser';

/** Returns the signed-in user's stage times that the server has not accepted. */
export function useOwnOutboxEntries(): OutboxEntry[] {
  const userId = useCurrentUser()?.id;
  const entries = useAppSelector((state) => state.timeOutbox.entries);
  return useMemo(() => entries.filter((entry) => entry.userId === userId), [entries, userId]);
}
