import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function buzzSaved(): void {
  // A device without a motor still saved the moment.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
