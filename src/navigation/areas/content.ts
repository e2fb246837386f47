import type { AreaScreens } from '../screenDefinition';

export type ContentParamList = Record<never, never>;

export const contentScreens: AreaScreens<ContentParamList> = {};
