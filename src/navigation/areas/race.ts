import type { AreaScreens } from '../screenDefinition';

export type RaceParamList = Record<never, never>;

export const raceScreens: AreaScreens<RaceParamList> = {};
