import type { AreaScreens } from '../screenDefinition';

export type TimingParamList = {
  ConsoleTiming: { eventId: string };
  PointsTable: { eventId: string };
  StageTiming: { stageId: string };
  TimeEntry: { stageId: string; raceNumber?: number };
  TimingSheet: { stageId: string };
  CompetitorTiming: { stageId: string; competitorId: string };
  PenaltyEditor: { stageId: string; competitorId: string; penaltyId?: string; reason?: string };
  StartListEditor: { stageId: string };
  TimeImport: { stageId: string };
  TimingLog: { stageId: string };
};

export const timingScreens: AreaScreens<TimingParamList> = {
  ConsoleTiming: {
    path: 'console/events/:eventId/timing',
    access: 'organizer',
    getComponent: () => require('../../screens/timing/ConsoleTimingScreen').ConsoleTimingScreen,
  },
  PointsTable: {
    path: 'console/events/:eventId/points',
    access: 'organizer',
    getComponent: () => require('../../screens/timing/PointsTableScreen').PointsTableScreen,
  },
  StageTiming: {
    path: 'console/stages/:stageId/timing',
    access: 'organizer',
    getComponent: () => require('../../screens/timing/StageTimingScreen').StageTimingScreen,
  },
  TimeEntry: {
    path: 'console/stages/:stageId/time-entry',
    parse: { raceNumber: Number },
    access: 'organizer',
    getComponent: () => require('../../screens/timing/entry/TimeEntryScreen').TimeEntryScreen,
  },
  TimingSheet: {
    path: 'console/stages/:stageId/times',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/timing/penalties/TimingSheetScreen').TimingSheetScreen,
  },
  CompetitorTiming: {
    path: 'console/stages/:stageId/times/:competitorId',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/timing/penalties/CompetitorTimingScreen').CompetitorTimingScreen,
  },
  PenaltyEditor: {
    path: 'console/stages/:stageId/times/:competitorId/penalty',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/timing/penalties/PenaltyEditorScreen').PenaltyEditorScreen,
  },
  StartListEditor: {
    path: 'console/stages/:stageId/start-list',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/timing/startList/StartListEditorScreen').StartListEditorScreen,
  },
  TimeImport: {
    path: 'console/stages/:stageId/time-import',
    access: 'organizer',
    getComponent: () => require('../../screens/timing/import/TimeImportScreen').TimeImportScreen,
  },
  TimingLog: {
    path: 'console/stages/:stageId/changes',
    access: 'organizer',
    getComponent: () => require('../../screens/timing/TimingLogScreen').TimingLogScreen,
  },
};
