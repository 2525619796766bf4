import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState, type AppStateStatus} from 'react-native';

import type {NetworkAdapter} from '@/adapters/types';

/** iOS is `inactive` behind a permission prompt, which is not the background. */
function updateFocus(state: AppStateStatus): void {
  focusManager.setFocused(state !== 'background');
}

/** Feeds connectivity and the foreground state to react-query, their one source in the app. */
export function useDeviceState(network: NetworkAdapter): void {
  useEffect(() => {
    onlineManager.setEventListener(setOnline => network.subscribe(setOnline));
  }, [network]);

  useEffect(() => {
    // Android can start a new activity in a runtime that last saw `background`.
    updateFocus(AppState.currentState);
    const subscription = AppState.addEventListener('change', updateFocus);
    return () => subscription.remove();
  }, []);
}
