import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Access } from '../components/feedback/RequireAccess';

export interface ScreenDefinition {
  /** Calls `require`, so that the screen's module is evaluated when it is first opened. */
  getComponent: () => ComponentType;
  /** The deep link path, such as `events/:eventId`. */
  path?: string;
  /** Converts link parameters that are not strings. */
  parse?: Record<string, (value: string) => unknown>;
  /** Who may open the screen; everyone by default. */
  access?: Access;
  options?: NativeStackNavigationOptions;
}

export type AreaScreens<ParamList> = Record<keyof ParamList, ScreenDefinition>;
