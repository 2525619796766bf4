import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useAdapters} from '@/adapters/AdaptersContext';
import {useRealtimeEvent} from '@/realtime/useRealtimeEvent';

/** Displays each push and opens its notice when it is pressed. */
export function usePushNotifications(): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {notifications, crashReporter} = useAdapters();

  useRealtimeEvent('push', ({title, body, noticeId}) => {
    const channelName = t('notifications.channelName');
    // The notification list still has the item when the display fails.
    notifications
      .display({title, body, noticeId, channelName})
      .catch((error: Error) => crashReporter.reportError(error));
  });

  useEffect(
    () =>
      notifications.subscribeToPress(noticeId => {
        if (noticeId !== null) {
          navigation.navigate('NoticeDetail', {noticeId});
        }
      }),
    [navigation, notifications],
  );
}
