import type { ReactNode } from 'react';

import type { EventRead } from '../../api/generated/endpoints';
import { useMyRaces } from '../../hooks/useMyRaces';
import { useMyRegistrations } from '../../hooks/useMyRegistrations';
import { NavigateButton } from './NavigateButton';
import { RegisterButton } from './RegisterButton';

/** Returns the button pinned below the hub's tabs, or null when the user has none. */
export function useHubFooter(event: EventRead): ReactNode {
  const isCompetitor = useMyRaces().currentData?.some((race) => race.eventId === event.id);
  const registration = useMyRegistrations().currentData?.find(
    ({ eventId }) => eventId === event.id,
  );

  if (event.status === 'finished') return null;
  if (isCompetitor) return <NavigateButton eventId={event.id} />;
  if (registration || event.registrationOpen) {
    return <RegisterButton eventId={event.id} status={registration?.status} />;
  }
  return null;
}
