import type { AreaScreens } from '../screenDefinition';

export type GuidanceParamList = {
  Navigation: { eventId: string; stageId?: string };
  OfflinePacks: undefined;
  RouteEditor: { eventId: string; stageId: string };
};

export const guidanceScreens: AreaScreens<GuidanceParamList> = {
  Navigation: {
    path: 'events/:eventId/navigation',
    // A drag on the map must not close the screen.
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
    getComponent: () => require('../../screens/guidance/NavigationScreen').NavigationScreen,
  },
  OfflinePacks: {
    path: 'account/offline-maps',
    getComponent: () => require('../../screens/guidance/OfflinePacksScreen').OfflinePacksScreen,
  },
  RouteEditor: {
    path: 'console/events/:eventId/stages/:stageId/route',
    access: 'organizer',
    getComponent: () => require('../../screens/routeEditor/RouteEditorScreen').RouteEditorScreen,
  },
};
