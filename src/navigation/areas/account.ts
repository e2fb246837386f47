import type { AreaScreens } from '../screenDefinition';

export type AccountParamList = {
  SignIn: undefined;
};

export const accountScreens: AreaScreens<AccountParamList> = {
  SignIn: {
    path: 'sign-in',
    getComponent: () => require('../../screens/account/SignInScreen').SignInScreen,
    options: { animation: 'slide_from_bottom' },
  },
};
