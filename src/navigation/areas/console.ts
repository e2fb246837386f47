import type { AreaScreens } from '../screenDefinition';

export type ConsoleParamList = Record<never, never>;

export const consoleScreens: AreaScreens<ConsoleParamList> = {};
