import {Linking, Platform, Share} from 'react-native';

import type {LinkAdapter} from '@/adapters/types';

export const nativeLinks: LinkAdapter = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async shareUrl(url, title) {
    // Android ignores `url`.
    await Share.share(
      Platform.OS === 'ios'
        ? {message: title, url}
        : {title, message: `${title}\n${url}`},
    );
  },
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrl(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
