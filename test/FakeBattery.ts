import type { BatteryAdapter } from '../src/adapters/battery';

export class FakeBattery implements BatteryAdapter {
  percent: number | null = 87;
  hasRestriction = false;
  hasOpenedSettings = false;

  async getPercent() {
    return this.percent;
  }

  async isRestricted() {
    return this.hasRestriction;
  }

  async openRestrictionSettings() {
    this.hasOpenedSettings = true;
  }
}
