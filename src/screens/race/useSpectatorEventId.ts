import { useListEventsQuery } from '../../api/generated/endpoints';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useExpiredCrew } from '../../hooks/useExpiredCrew';
import { useMyRaces } from '../../hooks/useMyRaces';
import { useOngoingSos } from '../../hooks/useOwnSos';
import { useSharing } from '../../hooks/useSharing';
import { selectRace, selectSpectatorEvent } from './selectRace';

/** Returns the event that the Race button opens for a user who has nothing to do on the tab. */
export function useSpectatorEventId(): string | undefined {
  const user = useCurrentUser();
  const races = useMyRaces().currentData;
  const events = useListEventsQuery().currentData;
  const ongoingSos = useOngoingSos();
  const expiredCrew = useExpiredCrew();
  const hasSharingState = useSharing(
    (state) => state.active !== null || state.stopReason !== null || state.queuedFixCount > 0,
  );

  const mayBeRacing = user !== null && (races === undefined || selectRace(races) !== undefined);
  if (mayBeRacing || hasSharingState || ongoingSos || expiredCrew) return undefined;
  return selectSpectatorEvent(events ?? [])?.id;
}
