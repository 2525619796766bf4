import type {LinkAdapter} from '@/adapters/types';

import {recordEvent, subscribeToLinks} from '../device/deviceStore';

export const browserLinks: LinkAdapter = {
  openUrl: async url => recordEvent({type: 'openUrl', url}),
  shareUrl: async url => recordEvent({type: 'shareUrl', url}),
  getInitialUrl: async () =>
    new URLSearchParams(window.location.search).get('link'),
  subscribeToUrl: subscribeToLinks,
};
