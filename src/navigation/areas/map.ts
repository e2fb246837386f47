import type { AreaScreens } from '../screenDefinition';

export type MapParamList = Record<never, never>;

export const mapScreens: AreaScreens<MapParamList> = {};
