import type { AreaScreens } from '../screenDefinition';

export type ResultsParamList = Record<never, never>;

export const resultsScreens: AreaScreens<ResultsParamList> = {};
