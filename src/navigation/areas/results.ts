import type { AreaScreens } from '../screenDefinition';

export type ResultsParamList = {
  CompetitorProfile: { eventId: string; competitorId: string };
};

export const resultsScreens: AreaScreens<ResultsParamList> = {
  CompetitorProfile: {
    path: 'events/:eventId/competitors/:competitorId',
    getComponent: () =>
      require('../../screens/profile/CompetitorProfileScreen').CompetitorProfileScreen,
  },
};
