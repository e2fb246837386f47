import * as Haptics from 'expo-haptics';

const hapticEffects = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof hapticEffects;

export function playHaptic(effect: HapticEffect): void {
  void hapticEffects[effect]();
}
