import { getBatteryLevelAsync } from 'expo-battery';

import type { BatteryAdapter } from '../../src/adapters/battery';

const RESTRICTION_KEY = 'preview.isBatteryRestricted';

/** Set `preview.isBatteryRestricted` in localStorage to see Android's battery warning. */
export const previewBattery: BatteryAdapter = {
  getPercent: async () => Math.round(Math.abs(await getBatteryLevelAsync()) * 100),
  isRestricted: async () => localStorage.getItem(RESTRICTION_KEY) !== null,
  openRestrictionSettings: async () => localStorage.removeItem(RESTRICTION_KEY),
};
