import type { AreaScreens } from '../screenDefinition';

/** An editor whose item id is absent adds a new item. */
export type ConsoleParamList = {
  ConsoleEvent: { eventId: string };
  EventEditor: { eventId?: string } | undefined;
  SeriesEditor: { seriesId?: string } | undefined;
  EntrySettings: { eventId: string };
  EventInfoEditor: { eventId: string };
  ConsoleCategories: { eventId: string };
  CategoryEditor: { eventId: string; categoryId?: string };
  ConsoleLogistics: { eventId: string };
  LogisticsOptionEditor: { eventId: string; optionId?: string };
  ConsoleSchedule: { eventId: string };
  ScheduleItemEditor: { eventId: string; itemId?: string };
  ConsoleStages: { eventId: string };
  StageEditor: { eventId: string; stageId?: string };
  ConsoleCompetitors: { eventId: string };
  CompetitorEditor: { eventId: string; competitorId?: string };
  EntryListImport: { eventId: string };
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
  ConsoleCategories: {
    path: 'console/events/:eventId/categories',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/categories/ConsoleCategoriesScreen').ConsoleCategoriesScreen,
  },
  CategoryEditor: {
    path: 'console/events/:eventId/category/:categoryId?',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/categories/CategoryEditorScreen').CategoryEditorScreen,
  },
  ConsoleLogistics: {
    path: 'console/events/:eventId/logistics-options',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/logistics/ConsoleLogisticsScreen').ConsoleLogisticsScreen,
  },
  LogisticsOptionEditor: {
    path: 'console/events/:eventId/logistics-option/:optionId?',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/logistics/LogisticsOptionEditorScreen')
        .LogisticsOptionEditorScreen,
  },
  ConsoleSchedule: {
    path: 'console/events/:eventId/schedule',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/schedule/ConsoleScheduleScreen').ConsoleScheduleScreen,
  },
  ScheduleItemEditor: {
    path: 'console/events/:eventId/schedule-item/:itemId?',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/schedule/ScheduleItemEditorScreen').ScheduleItemEditorScreen,
  },
  ConsoleStages: {
    path: 'console/events/:eventId/stages',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/stages/ConsoleStagesScreen').ConsoleStagesScreen,
  },
  StageEditor: {
    path: 'console/events/:eventId/stage/:stageId?',
    access: 'organizer',
    getComponent: () => require('../../screens/console/stages/StageEditorScreen').StageEditorScreen,
  },
  ConsoleCompetitors: {
    path: 'console/events/:eventId/competitors',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/competitors/ConsoleCompetitorsScreen')
        .ConsoleCompetitorsScreen,
  },
  CompetitorEditor: {
    path: 'console/events/:eventId/competitor/:competitorId?',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/competitors/CompetitorEditorScreen').CompetitorEditorScreen,
  },
  EntryListImport: {
    path: 'console/events/:eventId/entry-list-import',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/competitors/EntryListImportScreen').EntryListImportScreen,
  },
};
