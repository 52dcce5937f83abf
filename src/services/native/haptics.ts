import * as Haptics from 'expo-haptics';

import type { HapticsService } from '../types';

const NOTIFICATION_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export const haptics: HapticsService = {
  playFeedback(feedback) {
    const playback =
      feedback === 'selection'
        ? Haptics.selectionAsync()
        : Haptics.notificationAsync(NOTIFICATION_TYPES[feedback]);
    // Feedback accompanies something visible, so a phone without a vibrator loses nothing.
    playback.catch(() => {});
  },
};
