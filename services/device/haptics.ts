import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '~/services/interaction/haptics';

export const deviceHaptics: Haptics = {
  signalSelection() {
    void selectionAsync();
  },
  signalSuccess() {
    void notificationAsync(NotificationFeedbackType.Success);
  },
};
