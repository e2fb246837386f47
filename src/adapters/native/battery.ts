import { getBatteryLevelAsync, isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';

import type { BatteryAdapter } from '../battery';

export const nativeBattery: BatteryAdapter = {
  async getPercent() {
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },

  isRestricted: () => isBatteryOptimizationEnabledAsync(),

  // The settings list needs no permission; Google Play restricts the one for the direct prompt.
  async openRestrictionSettings() {
    await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
  },
};
