import { noop } from 'es-toolkit';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(kind: 'key' | keyof typeof NOTIFICATION_TYPES): void {
  const playback = kind === 'key' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[kind]);
  // Many tablets have no vibration motor.
  playback.catch(noop);
}
