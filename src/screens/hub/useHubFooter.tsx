import type { ReactNode } from 'react';

import type { EventRead } from '../../api/generated/endpoints';
import { useMyRaces } from '../../hooks/useMyRaces';
import { NavigateButton } from './NavigateButton';

/** Returns the button pinned below the hub's tabs, or null when the user has none. */
export function useHubFooter(event: EventRead): ReactNode {
  const isCompetitor = useMyRaces().currentData?.some((race) => race.eventId === event.id);

  if (isCompetitor && event.status !== 'finished') return <NavigateButton eventId={event.id} />;
  return null;
}
