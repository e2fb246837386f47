import type { AreaScreens } from '../screenDefinition';

export type AccountParamList = {
  SignIn: undefined;
};

export const accountScreens = {} as AreaScreens<AccountParamList>;
