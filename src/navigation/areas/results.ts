import type { AreaScreens } from '../screenDefinition';

export type ResultsParamList = {
  CompetitorProfile: { competitorId: string };
};

export const resultsScreens: AreaScreens<ResultsParamList> = {
  CompetitorProfile: {
    path: 'competitors/:competitorId',
    getComponent: () =>
      require('../../screens/profile/CompetitorProfileScreen').CompetitorProfileScreen,
  },
};
