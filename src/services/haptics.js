import * as Haptics from 'expo-haptics';

export const createHapticsService = () => ({
  // A phone without a vibration motor rejects the call, which is not an error of the action.
  playSuccess: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {}),
});
