import type {NotificationAdapter} from '@/adapters/types';

import {deviceStore, getSettings, recordEvent} from '../device/deviceStore';
import {notificationBannerAtom} from '../device/notificationBanner';

export function createBrowserNotifications(): NotificationAdapter {
  const pressListeners = new Set<(noticeId: string | null) => void>();

  return {
    async display(notification) {
      // A phone drops the notification without an error.
      if (getSettings().permissions.notifications !== 'granted') {
        return;
      }
      recordEvent({type: 'notification', notification});
      deviceStore.set(notificationBannerAtom, {
        notification,
        onPress: () =>
          pressListeners.forEach(listener => listener(notification.noticeId)),
      });
    },
    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
