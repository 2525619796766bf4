import {isLanguage, type Language} from '@/locales/languages';
import type {DistanceUnit} from '@/utils/distance';

import {createPersistedAtom} from './createPersistedAtom';

const MILE_REGIONS = ['GB', 'US'];

export const languageAtom = createPersistedAtom<Language>(
  'language',
  ({locale}) => locale.getLanguageCodes().find(isLanguage) ?? 'en',
);

export const distanceUnitAtom = createPersistedAtom<DistanceUnit>(
  'distanceUnit',
  ({locale}) => (MILE_REGIONS.includes(locale.getRegion()) ? 'mi' : 'km'),
);
