import type { AreaScreens } from '../screenDefinition';

export type EventsParamList = Record<never, never>;

export const eventsScreens: AreaScreens<EventsParamList> = {};
