import type { LinkingOptions } from '@react-navigation/native';

import { getShareUrl } from '../utils/links';
import { stackScreens } from './stackScreens';
import type { RootParamList, TabParamList } from './types';

const tabPaths: Record<keyof TabParamList, string> = {
  Events: '',
  Standings: 'standings',
  Race: 'race',
  Entries: 'entries',
  Console: 'console',
  Account: 'account',
};

const stackPaths = Object.fromEntries(
  stackScreens.flatMap(([name, { path, parse }]) => (path ? [[name, { path, parse }]] : [])),
);

export const linkingConfig: LinkingOptions<RootParamList>['config'] = {
  // A screen that was opened from a link goes back to the tabs.
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: tabPaths }, ...stackPaths },
};

export function createLinking(apiUrl: string): LinkingOptions<RootParamList> {
  return { prefixes: ['dustline://', getShareUrl(apiUrl, '')], config: linkingConfig };
}
