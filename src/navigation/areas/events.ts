import type { HubTabKey } from '../../screens/hub/types';
import type { AreaScreens } from '../screenDefinition';

export type EventsParamList = {
  EventHub: { eventId: string; tab?: HubTabKey; competitorId?: string };
};

export const eventsScreens: AreaScreens<EventsParamList> = {
  EventHub: {
    path: 'events/:eventId',
    getComponent: () => require('../../screens/hub/EventHubScreen').EventHubScreen,
  },
};
