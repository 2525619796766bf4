import {iso1A2Code} from '@rapideditor/country-coder';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import {z} from 'zod';

import type {Coordinates} from '@/adapters/types';

// These checks accept what the server accepts. They change no value: the server
// normalises the typed text, with the pin that is finally published.

/** A national number is read in the pin's country first, then in the device's region. */
export function isValidPhone(
  text: string,
  position: Coordinates,
  region: string,
): boolean {
  const dialString = text
    .normalize('NFKC')
    .replace(/[\s\p{Cf}\p{Pd}().·•/]/gu, '')
    .replace(/^tel:?/i, '');
  const defaultCountries = dialString.startsWith('+')
    ? [undefined]
    : [
        iso1A2Code([position.lng, position.lat], {level: 'territory'}) ?? '',
        region,
      ].filter(country => isSupportedCountry(country));
  return defaultCountries.some(defaultCountry =>
    parsePhoneNumberFromString(dialString, {
      defaultCountry,
      extract: false,
    })?.isValid(),
  );
}

export function isValidEmail(text: string): boolean {
  const address = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^mailto:/i, '')
    .replace(/[.,;]$/, '');
  return z.email().safeParse(address).success;
}
