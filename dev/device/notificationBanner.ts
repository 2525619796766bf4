import {atom} from 'jotai';

import type {LocalNotification} from '@/adapters/types';

interface NotificationBannerState {
  notification: LocalNotification;
  onPress: () => void;
}

export const notificationBannerAtom = atom<NotificationBannerState | null>(
  null,
);
