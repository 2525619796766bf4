import type {LocationAdapter} from '@/adapters/types';

import {getSettings} from '../device/deviceStore';

export const browserLocation: LocationAdapter = {
  async getCurrentPosition() {
    const {permissions, position, accuracyMeters} = getSettings();
    if (permissions.location !== 'granted') {
      throw new Error(`The location permission is ${permissions.location}`);
    }
    if (position === null) {
      throw new Error('The simulated device has no GPS fix');
    }
    return {...position, accuracyMeters, timestamp: Date.now()};
  },
};
