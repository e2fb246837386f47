import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StackParamList } from './stackScreens';

export type TabParamList = {
  Events: undefined;
  Standings: undefined;
  Race: undefined;
  Entries: undefined;
  Console: undefined;
  Account: undefined;
};

export type RootParamList = StackParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends AppParamList {}
  }
}
