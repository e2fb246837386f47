import type { AreaScreens } from '../screenDefinition';

export type RegistrationParamList = Record<never, never>;

export const registrationScreens: AreaScreens<RegistrationParamList> = {};
