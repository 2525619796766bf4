import type {NetworkAdapter} from '@/adapters/types';

import {getSettings, subscribeToSettings} from '../device/deviceStore';

// No blob has this URL, so a request for it ends in a network error.
const UNREACHABLE_URL = `blob:${window.location.origin}/offline`;

function isOnline(): boolean {
  return navigator.onLine && getSettings().isOnline;
}

export const browserNetwork: NetworkAdapter = {
  subscribe(listener) {
    let wasOnline = isOnline();
    const notifyOnChange = (): void => {
      if (isOnline() !== wasOnline) {
        wasOnline = isOnline();
        listener(wasOnline);
      }
    };

    const unsubscribeFromSettings = subscribeToSettings(notifyOnChange);
    window.addEventListener('online', notifyOnChange);
    window.addEventListener('offline', notifyOnChange);
    listener(wasOnline);

    return () => {
      unsubscribeFromSettings();
      window.removeEventListener('online', notifyOnChange);
      window.removeEventListener('offline', notifyOnChange);
    };
  },
};

export function createBrowserWebSocket(url: string): WebSocket {
  const socket = new WebSocket(url);
  const unsubscribe = browserNetwork.subscribe(hasConnection => {
    if (!hasConnection) {
      socket.close();
    }
  });
  socket.addEventListener('close', unsubscribe);
  return socket;
}

/** axios sends through `XMLHttpRequest`, on a phone and in a browser. */
export function failRequestsWhileOffline(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method: string, url: string | URL): void {
      super.open(method, isOnline() ? url : UNREACHABLE_URL);
    }
  };
}
