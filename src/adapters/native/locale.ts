import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  getTimeZone,
} from 'react-native-localize';

import type {DeviceLocaleAdapter} from '@/adapters/types';

export const nativeLocale: DeviceLocaleAdapter = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getRegion: getCountry,
  getTimeZone,
  getDecimalSeparator: () => getNumberFormatSettings().decimalSeparator,
};
