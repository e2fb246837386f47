import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { useGetRegistrationQuery } from '../../../api/generated/endpoints';
import { useRegistrationDrafts } from '../../../hooks/useRegistrationDrafts';
import { copyValues, emptyValues, type EntryContext } from './entryValues';
import type { FlowState } from './RegistrationFlow';

/**
 * Starts from the draft, else from the entry that is corrected, else from the latest other entry.
 * `initialState` is undefined while `sourceQuery` loads it, and never changes afterwards.
 */
export function useInitialState(
  context: EntryContext,
  latestRegistrationId: string | undefined,
  displayName: string,
) {
  const draft = useRegistrationDrafts().find(({ eventId }) => eventId === context.event.id);
  const registrationId = context.registration?.id ?? latestRegistrationId;
  const emptyState = { stepIndex: 0, values: { ...emptyValues, name: displayName } };
  const [initialState, setInitialState] = useState<FlowState | undefined>(
    draft ?? (registrationId ? undefined : emptyState),
  );
  const sourceQuery = useGetRegistrationQuery(
    initialState || !registrationId ? skipToken : { registrationId },
  );

  if (!initialState && !sourceQuery.isFetching) {
    if (sourceQuery.currentData) {
      setInitialState({ stepIndex: 0, values: copyValues(sourceQuery.currentData, context) });
    } else if (sourceQuery.isError && !context.registration) {
      // Prefilling is a convenience, so a new entry can start without a signal.
      setInitialState(emptyState);
    }
  }
  return { initialState, sourceQuery };
}
