import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import type {NetworkAdapter} from '@/adapters/types';

/** Feeds connectivity and the foreground state to react-query, their one source in the app. */
export function useDeviceState(network: NetworkAdapter): void {
  useEffect(() => {
    onlineManager.setEventListener(setOnline => network.subscribe(setOnline));
  }, [network]);

  useEffect(() => {
    // iOS is `inactive` behind a permission prompt, which is not the background.
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}
