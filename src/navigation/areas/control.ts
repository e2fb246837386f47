import type { AreaScreens } from '../screenDefinition';

export type ControlParamList = {
  Trackers: { eventId: string };
  TrackerSetup: { competitorId: string };
  MissedWaypoints: { eventId: string };
  WaypointEvidence: { stageId: string; rowId: string };
  Replay: { stageId: string };
};

export const controlScreens: AreaScreens<ControlParamList> = {
  Trackers: {
    path: 'console/events/:eventId/trackers',
    access: 'organizer',
    getComponent: () => require('../../screens/trackers/TrackersScreen').TrackersScreen,
  },
  TrackerSetup: {
    path: 'console/competitors/:competitorId/tracker',
    access: 'organizer',
    getComponent: () => require('../../screens/trackers/TrackerSetupScreen').TrackerSetupScreen,
  },
  MissedWaypoints: {
    path: 'console/events/:eventId/waypoints',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/waypoints/MissedWaypointsScreen').MissedWaypointsScreen,
  },
  WaypointEvidence: {
    path: 'console/stages/:stageId/waypoints/:rowId',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/waypoints/WaypointEvidenceScreen').WaypointEvidenceScreen,
  },
  Replay: {
    path: 'stages/:stageId/replay',
    // On iOS, dragging the scrubber from the left edge would otherwise go back.
    options: { gestureEnabled: false },
    getComponent: () => require('../../screens/replay/ReplayScreen').ReplayScreen,
  },
};
