import type { AreaScreens } from '../screenDefinition';

export type SosParamList = Record<never, never>;

export const sosScreens: AreaScreens<SosParamList> = {};
