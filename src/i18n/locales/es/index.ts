import account from './account.json';
import common from './common.json';
import consoleText from './console.json';
import content from './content.json';
import control from './control.json';
import events from './events.json';
import guidance from './guidance.json';
import map from './map.json';
import race from './race.json';
import registration from './registration.json';
import results from './results.json';
import sos from './sos.json';
import timing from './timing.json';
import ui from './ui.json';

export const es = {
  account,
  common,
  console: consoleText,
  content,
  control,
  events,
  guidance,
  map,
  race,
  registration,
  results,
  sos,
  timing,
  ui,
};
