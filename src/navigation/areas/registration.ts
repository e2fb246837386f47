import type { AreaScreens } from '../screenDefinition';

export type RegistrationParamList = {
  Registration: { eventId: string };
  RegistrationStatus: { eventId: string };
  RegistrationQueue: { eventId: string };
  RegistrationReview: { registrationId: string };
  PressQueue: undefined;
};

export const registrationScreens: AreaScreens<RegistrationParamList> = {
  Registration: {
    path: 'events/:eventId/register',
    getComponent: () => require('../../screens/registration/RegistrationScreen').RegistrationScreen,
    options: { animation: 'slide_from_bottom' },
  },
  RegistrationStatus: {
    path: 'events/:eventId/entry',
    access: 'signedIn',
    getComponent: () =>
      require('../../screens/registration/RegistrationStatusScreen').RegistrationStatusScreen,
  },
  RegistrationQueue: {
    path: 'console/events/:eventId/registrations',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/queues/RegistrationQueueScreen').RegistrationQueueScreen,
  },
  RegistrationReview: {
    path: 'console/registrations/:registrationId',
    access: 'organizer',
    getComponent: () =>
      require('../../screens/console/queues/RegistrationReviewScreen').RegistrationReviewScreen,
  },
  PressQueue: {
    path: 'console/press',
    access: 'organizer',
    getComponent: () => require('../../screens/console/queues/PressQueueScreen').PressQueueScreen,
  },
};
