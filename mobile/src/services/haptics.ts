import * as Haptics from 'expo-haptics';

export function playSuccessHaptic(): void {
  // A phone without a vibration motor rejects, which must not fail the action.
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
}
