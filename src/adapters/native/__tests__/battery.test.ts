import { getBatteryLevelAsync } from 'expo-battery';
import { startActivityAsync } from 'expo-intent-launcher';

import { nativeBattery } from '../battery';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    IGNORE_BATTERY_OPTIMIZATION_SETTINGS: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  },
  startActivityAsync: jest.fn(),
}));

it.each([
  [0.789, 79],
  [0, 0],
  [-1, null],
])('converts the level %d to the percentage %p', async (level, percent) => {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(level);

  expect(await nativeBattery.getPercent()).toBe(percent);
});

it('opens the battery settings that need no permission', async () => {
  await nativeBattery.openRestrictionSettings();

  expect(startActivityAsync).toHaveBeenCalledWith(
    'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  );
});
