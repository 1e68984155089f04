import * as Haptics from 'expo-haptics';

const FEELS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type Feel = keyof typeof FEELS;

export function vibrate(feel: Feel): void {
  // A phone with no motor loses nothing.
  FEELS[feel]().catch(() => undefined);
}
