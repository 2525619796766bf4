import notifee, {type Event, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';

import {createNativeNotifications} from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  EventType: {DISMISSED: 0, PRESS: 1},
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const mockedNotifee = jest.mocked(notifee);
const CONTENT = {
  title: 'New job nearby',
  body: 'Barista',
  noticeId: 'notice-1',
  channelName: 'Jobs',
};
const NOTIFICATION = {id: 'notification-1', data: {noticeId: 'notice-1'}};
const PRESS: Event = {
  type: EventType.PRESS,
  detail: {notification: NOTIFICATION},
};

function emitForegroundEvent(event: Event): void {
  mockedNotifee.onForegroundEvent.mock.lastCall?.[0](event);
}

async function subscribe(
  notifications = createNativeNotifications(),
): Promise<(string | null)[]> {
  const noticeIds: (string | null)[] = [];
  notifications.subscribeToPress(noticeId => noticeIds.push(noticeId));
  await mockedNotifee.getInitialNotification.mock.results.at(-1)?.value;
  return noticeIds;
}

beforeEach(() => {
  mockedNotifee.getInitialNotification.mockResolvedValue(null);
});

describe('display', () => {
  it('uses a channel with the translated name', async () => {
    await createNativeNotifications().display(CONTENT);

    const channel = mockedNotifee.createChannel.mock.lastCall?.[0];
    expect(channel?.name).toBe('Jobs');
    expect(
      mockedNotifee.displayNotification.mock.lastCall?.[0].android?.channelId,
    ).toBe(channel?.id);
  });

  it('leaves out a null notice id', async () => {
    await createNativeNotifications().display({...CONTENT, noticeId: null});

    expect(mockedNotifee.displayNotification.mock.lastCall?.[0].data).toEqual(
      {},
    );
  });

  it("shows markup in a notice's title as text", async () => {
    await createNativeNotifications().display({...CONTENT, body: '<b>B&B'});

    expect(mockedNotifee.displayNotification.mock.lastCall?.[0].body).toBe(
      Platform.select({android: '&lt;b>B&amp;B', ios: '<b>B&B'}),
    );
  });
});

describe('press', () => {
  it('is reported in the foreground', async () => {
    const noticeIds = await subscribe();

    emitForegroundEvent(PRESS);

    expect(noticeIds).toEqual(['notice-1']);
  });

  it('is reported in the background', async () => {
    const noticeIds = await subscribe();

    await mockedNotifee.onBackgroundEvent.mock.lastCall?.[0](PRESS);

    expect(noticeIds).toEqual(['notice-1']);
  });

  it('is not reported for a dismissal', async () => {
    const noticeIds = await subscribe();

    emitForegroundEvent({...PRESS, type: EventType.DISMISSED});

    expect(noticeIds).toEqual([]);
  });

  it('is kept until the subscription when there is no initial notification', async () => {
    const notifications = createNativeNotifications();
    emitForegroundEvent(PRESS);

    expect(await subscribe(notifications)).toEqual(['notice-1']);
  });

  describe('that launched the app', () => {
    beforeEach(() => {
      mockedNotifee.getInitialNotification.mockResolvedValue({
        notification: NOTIFICATION,
        pressAction: {id: 'default'},
      });
    });

    it('is reported when its event came before the subscription', async () => {
      const notifications = createNativeNotifications();
      emitForegroundEvent(PRESS);

      expect(await subscribe(notifications)).toEqual(['notice-1']);
    });

    it('is reported once when its event comes after the subscription', async () => {
      const noticeIds = await subscribe();

      emitForegroundEvent(PRESS);

      expect(noticeIds).toEqual(['notice-1']);
    });
  });
});
