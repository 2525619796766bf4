import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import type {NotificationAdapter} from '@/adapters/types';
import {color} from '@/constant/theme';

const CHANNEL_ID = 'notices';

/** Notifee renders Android's notification text as HTML. */
function escapeOnAndroid(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

export function createNativeNotifications(): NotificationAdapter {
  const pressListeners = new Set<(noticeId: string | null) => void>();
  let lastReportedId: string | undefined;
  let pendingPress: Notification | undefined;

  // The press that launches the app can arrive as an event, as the initial
  // notification or both, and before the app has subscribed.
  function reportPress(notification: Notification | undefined): void {
    if (notification === undefined || notification.id === lastReportedId) {
      return;
    }
    if (pressListeners.size === 0) {
      pendingPress = notification;
      return;
    }
    pendingPress = undefined;
    lastReportedId = notification.id;
    const noticeId = notification.data?.noticeId;
    pressListeners.forEach(listener =>
      listener(typeof noticeId === 'string' ? noticeId : null),
    );
  }

  function handleEvent({type, detail}: Event): void {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  // Android delivers a press here while the app is in the background.
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return {
    async display({title, body, noticeId, channelName}) {
      // Creating the channel again renames it after a change of language.
      await notifee.createChannel({id: CHANNEL_ID, name: channelName});
      await notifee.displayNotification({
        title: escapeOnAndroid(title),
        body: escapeOnAndroid(body),
        // Notifee refuses null values.
        data: noticeId === null ? {} : {noticeId},
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: color.brand,
          // Without an action, a press does not open the app.
          pressAction: {id: 'default'},
        },
      });
    },
    subscribeToPress(listener) {
      pressListeners.add(listener);
      reportPress(pendingPress);
      void notifee
        .getInitialNotification()
        .then(initial => reportPress(initial?.notification));
      return () => pressListeners.delete(listener);
    },
  };
}
