import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType
} from 'expo-haptics';

import type { Haptics } from '@/services/services';

import { settle } from './settle';

export const deviceHaptics: Haptics = {
  light: () => void settle(impactAsync(ImpactFeedbackStyle.Light)),
  success: () =>
    void settle(notificationAsync(NotificationFeedbackType.Success))
};
