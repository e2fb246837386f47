export interface BatteryAdapter {
  /** From 0 to 100, or null when the phone does not report it. */
  getPercent(): Promise<number | null>;
  /** Whether Android's battery optimization may stop the app in the background. */
  isRestricted(): Promise<boolean>;
  openRestrictionSettings(): Promise<void>;
}
