import {Linking, Platform, Share} from 'react-native';

import {nativeLinks} from './links';

const NOTICE_URL = 'https://jobs.example.com/n/1';

it('shares the link in the field that the platform sends', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'sharedAction', activityType: undefined});

  await nativeLinks.shareUrl(NOTICE_URL, 'Barista');

  expect(share.mock.lastCall?.[0]).toMatchObject(
    Platform.OS === 'ios'
      ? {url: NOTICE_URL}
      : {message: `Barista\n${NOTICE_URL}`},
  );
});

it('rejects when no app handles a link', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity'));

  await expect(nativeLinks.openUrl('tel:+36301234567')).rejects.toThrow(
    'No activity',
  );
});

it('passes on the address of an incoming link', () => {
  const listener = jest.fn();
  nativeLinks.subscribeToUrl(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({url: NOTICE_URL});

  expect(listener).toHaveBeenCalledWith(NOTICE_URL);
});
