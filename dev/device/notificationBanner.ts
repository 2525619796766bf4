import {atom} from 'jotai';

import type {LocalNotification} from '@/adapters/types';

export interface NotificationBannerState {
  notification: LocalNotification;
  onPress: () => void;
}

export const notificationBannerAtom = atom<NotificationBannerState | null>(
  null,
);
