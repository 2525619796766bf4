import {iso1A2Code} from '@rapideditor/country-coder';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import {z} from 'zod';

import type {Coordinates} from '@/adapters/types';

// These parsers accept what the server accepts. The form still sends the typed
// text: the server normalises it, with the pin that is finally published.

// Poland has abolished its trunk prefix, but signs still show it.
const POLISH_TRUNK_PREFIX = /^0(?=[1-9]\d{8}$)/;

/** A national number is read in the pin's country first, then in the device's region. */
export function parsePhone(
  text: string,
  position: Coordinates,
  region: string,
): PhoneNumber | undefined {
  const dialString = text
    .normalize('NFKC')
    .replace(/[\s\p{Cf}\p{Pd}().·•/]/gu, '')
    .replace(/^tel:?/i, '');
  if (!/^\+?\d+$/.test(dialString)) {
    return undefined;
  }
  const defaultCountries = dialString.startsWith('+')
    ? [undefined]
    : [
        iso1A2Code([position.lng, position.lat], {level: 'territory'}) ?? '',
        region.toUpperCase(),
      ].filter(country => isSupportedCountry(country));
  return defaultCountries
    .map(defaultCountry =>
      parsePhoneNumberFromString(
        defaultCountry === 'PL'
          ? dialString.replace(POLISH_TRUNK_PREFIX, '')
          : dialString,
        {defaultCountry, extract: false},
      ),
    )
    .find(phone => phone?.isValid());
}

/** Returns the address in lower case, or undefined when `text` is not one address. */
export function parseEmail(text: string): string | undefined {
  const address = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '')
    .replace(/[.,;]$/, '');
  return z.email().safeParse(address).data;
}
