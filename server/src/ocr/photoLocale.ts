import {iso1A2Code} from '@rapideditor/country-coder';
import countryToCurrency from 'country-to-currency';

import type {SignLanguage} from '../adapters/inference/types.js';

export interface PhotoLocale {
  /** The device's ISO 3166-1 region. An unknown value is ignored. */
  region: string;
  lat?: number | undefined;
  lng?: number | undefined;
}

const CURRENCY_BY_COUNTRY: Record<string, string> = countryToCurrency;
const LANGUAGE_BY_COUNTRY: Record<string, SignLanguage> = {HU: 'hu', PL: 'pl'};

/** Returns the ISO 3166-1 code of the position, or null on the high seas. */
function getCountryCode(lat: number, lng: number): string | null {
  return iso1A2Code([lng, lat], {level: 'territory'});
}

/** Returns the ISO 4217 code of the position, or null on the high seas. */
export function getCurrencyCode(lat: number, lng: number): string | null {
  return CURRENCY_BY_COUNTRY[getCountryCode(lat, lng) ?? ''] ?? null;
}

/** Returns the photo's country, if known, and then the device's region. */
export function listCountries({region, lat, lng}: PhotoLocale): string[] {
  const photoCountry =
    lat === undefined || lng === undefined ? null : getCountryCode(lat, lng);
  const deviceCountry = region.trim().toUpperCase();
  return [...new Set([photoCountry ?? deviceCountry, deviceCountry])];
}

export function getLanguageHint(locale: PhotoLocale): SignLanguage {
  const [country = ''] = listCountries(locale);
  return LANGUAGE_BY_COUNTRY[country] ?? 'en';
}
