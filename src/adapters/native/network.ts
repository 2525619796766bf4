import NetInfo from '@react-native-community/netinfo';

import type {NetworkAdapter} from '@/adapters/types';

export function createNativeNetwork(): NetworkAdapter {
  // By default NetInfo polls a Google server on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;

      // NetInfo also reports changes of signal strength and connection type.
      return NetInfo.addEventListener(({isConnected}) => {
        // Null means unknown, and a request is then worth trying.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
