import * as Haptics from 'expo-haptics';

export const playTimerHaptic = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);

export const playSuccessHaptic = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);

export const playErrorHaptic = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
