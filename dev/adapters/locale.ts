import type {DeviceLocaleAdapter} from '@/adapters/types';

import {getSettings} from '../device/deviceStore';

export const browserLocale: DeviceLocaleAdapter = {
  getLanguageCodes: () => [getSettings().language],
  getRegion: () => getSettings().region,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  getDecimalSeparator: () =>
    ['HU', 'PL'].includes(getSettings().region) ? ',' : '.',
};
