import type { AreaScreens } from '../screenDefinition';

/** An editor whose item id is absent adds a new item. */
export type ConsoleParamList = {
  ConsoleEvent: { eventId: string };
  EventEditor: { eventId?: string } | undefined;
  SeriesEditor: { seriesId?: string } | undefined;
  EntrySettings: { eventId: string };
  EventInfoEditor: { eventId: string };
};

export const consoleScreens: AreaScreens<ConsoleParamList> = {
  ConsoleEvent: {
    path: 'console/events/:eventId',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/event/ConsoleEventScreen').ConsoleEventScreen,
  },
  EventEditor: {
    path: 'console/event/:eventId?',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/details/EventEditorScreen').EventEditorScreen,
  },
  SeriesEditor: {
    path: 'console/series/:seriesId?',
    access: 'organizer',
    getComponent: () => require('../../screens/console/home/SeriesEditorScreen').SeriesEditorScreen,
  },
  EntrySettings: {
    path: 'console/events/:eventId/entry-settings',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/details/EntrySettingsScreen').EntrySettingsScreen,
  },
  EventInfoEditor: {
    path: 'console/events/:eventId/info',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/details/EventInfoEditorScreen').EventInfoEditorScreen,
  },
};
