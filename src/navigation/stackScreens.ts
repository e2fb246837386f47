import { type AccountParamList, accountScreens } from './areas/account';
import { type ConsoleParamList, consoleScreens } from './areas/console';
import { type ContentParamList, contentScreens } from './areas/content';
import { type ControlParamList, controlScreens } from './areas/control';
import { type EventsParamList, eventsScreens } from './areas/events';
import { type GuidanceParamList, guidanceScreens } from './areas/guidance';
import { type RegistrationParamList, registrationScreens } from './areas/registration';
import { type ResultsParamList, resultsScreens } from './areas/results';
import { type SosParamList, sosScreens } from './areas/sos';
import { type TimingParamList, timingScreens } from './areas/timing';
import type { ScreenDefinition } from './screenDefinition';

export type StackParamList = AccountParamList &
  ConsoleParamList &
  ContentParamList &
  ControlParamList &
  EventsParamList &
  GuidanceParamList &
  RegistrationParamList &
  ResultsParamList &
  SosParamList &
  TimingParamList;

const definitions = {
  ...accountScreens,
  ...consoleScreens,
  ...contentScreens,
  ...controlScreens,
  ...eventsScreens,
  ...guidanceScreens,
  ...registrationScreens,
  ...resultsScreens,
  ...sosScreens,
  ...timingScreens,
};

/** Every screen that is pushed over the tabs, with its route name. */
export const stackScreens = Object.entries(definitions) as [
  keyof StackParamList,
  ScreenDefinition,
][];
