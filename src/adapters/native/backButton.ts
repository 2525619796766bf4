import {BackHandler} from 'react-native';

import type {BackButtonAdapter} from '@/adapters/types';

export const nativeBackButton: BackButtonAdapter = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        // Keeps the press from older listeners and from the navigator.
        return true;
      },
    );
    return () => subscription.remove();
  },
};
