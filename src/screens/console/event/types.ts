import type { EventRead } from '../../../api/generated/endpoints';

/** The props of every card and row of an event's console. */
export interface ConsoleEntryProps {
  event: EventRead;
}
