import type { AreaScreens } from '../screenDefinition';

export type GuidanceParamList = Record<never, never>;

export const guidanceScreens: AreaScreens<GuidanceParamList> = {};
