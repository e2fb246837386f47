import { useGetEventQuery } from '../../api/generated/endpoints';
import { useEventRoom } from '../../hooks/useEventRoom';

/** Loads the event and joins its room, so that other organizers' edits arrive as they are saved. */
export function useConsoleEvent(eventId: string) {
  useEventRoom(eventId);
  return useGetEventQuery({ eventId });
}
