import type { AreaScreens } from '../screenDefinition';

export type TimingParamList = Record<never, never>;

export const timingScreens: AreaScreens<TimingParamList> = {};
