import type { AreaScreens } from '../screenDefinition';

export type SosParamList = { SosAlert: { alertId: string }; SosLog: { eventId: string } };

export const sosScreens: AreaScreens<SosParamList> = {
  SosAlert: {
    path: 'console/sos/:alertId',
    access: 'organizer',
    getComponent: () => require('../../screens/sos/SosAlertScreen').SosAlertScreen,
  },
  SosLog: {
    path: 'console/events/:eventId/sos',
    access: 'organizer',
    getComponent: () => require('../../screens/sos/SosLogScreen').SosLogScreen,
  },
};
