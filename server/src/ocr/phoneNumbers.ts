import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/max';

import {listCountries, type PhotoLocale} from './photoLocale.js';

// Poland has abolished its trunk prefix, but signs still show it.
const POLISH_TRUNK_PREFIX = /^0(?=[1-9]\d{8}$)/;

export function listPhoneCountries(locale: PhotoLocale): CountryCode[] {
  return listCountries(locale).filter(country => isSupportedCountry(country));
}

/** Returns the valid interpretations of `text`, in the order of `countries`. */
export function parseValidPhones(
  text: string,
  countries: CountryCode[],
): PhoneNumber[] {
  // A number that starts with + needs no country.
  const defaultCountries = text.startsWith('+') ? [undefined] : countries;
  return defaultCountries
    .map(defaultCountry =>
      parsePhoneNumberFromString(
        defaultCountry === 'PL' ? text.replace(POLISH_TRUNK_PREFIX, '') : text,
        {defaultCountry, extract: false},
      ),
    )
    .filter((phone): phone is PhoneNumber => phone?.isValid() === true);
}

/** Returns the number in E.164, or null when `text` is not one valid number. */
export function normalizeTypedPhone(
  text: string,
  locale: PhotoLocale,
): string | null {
  const dialString = text
    .normalize('NFKC')
    .replace(/[\s\p{Cf}\p{Pd}().·•/]/gu, '')
    .replace(/^tel:?/i, '');
  if (!/^\+?\d+$/.test(dialString)) {
    return null;
  }
  const [phone] = parseValidPhones(dialString, listPhoneCountries(locale));
  return phone?.number ?? null;
}
