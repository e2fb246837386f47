import type { AreaScreens } from '../screenDefinition';

export type ControlParamList = Record<never, never>;

export const controlScreens: AreaScreens<ControlParamList> = {};
