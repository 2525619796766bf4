import type {PhoneNumber} from 'libphonenumber-js/max';

// Each pattern matches a contact in one line of a sign's text, with the spaces
// before it. The text keeps the OCR errors that the server repairs in contacts.

const SEPARATOR = '[\\s().·•*/\u2010-\u2015\u2212-]{0,3}';
const DIGIT_LOOKALIKES: Record<string, string> = {
  0: '[0o]',
  1: '[1il]',
  5: '[5s]',
};
/** A bracket belongs to the number only when it closes after the area code. */
const AREA_CODE_BRACKET = '(?:\\((?=[^()]{1,6}\\)))?';
/** A letter can start a number (O6 30…) unless it is part of a word. */
const NOT_IN_WORD = '(?:(?![a-z])|(?<![a-z])(?=[a-z]+\\d))';
const NOT_AFTER_NUMBER = '(?<!\\d|\\+\\d{1,3}\\s)';

const ALPHANUMERIC = '[a-z\\d\u00c0-\u024f]';
const EMAIL_SYMBOLS: Record<string, string> = {
  '@': ' ?@+ ?',
  _: ' ?_[_ ]*',
  '.': '\\.',
  '+': '\\+',
  o: '[o0]',
};

function createDigitsSource(digits: string): string {
  return [...digits]
    .map(digit => DIGIT_LOOKALIKES[digit] ?? digit)
    .join(SEPARATOR);
}

function createPhoneSource(phone: PhoneNumber): string {
  const nationalDigits = phone.formatNational().replace(/\D/g, '');
  // Signs also write 0 in countries that have abolished their trunk prefix.
  const trunkPrefix =
    nationalDigits.slice(0, -phone.nationalNumber.length) || '0';
  return [
    AREA_CODE_BRACKET,
    `(?:(?:\\+[ (]*|${createDigitsSource('00')}${SEPARATOR})?`,
    `${createDigitsSource(phone.countryCallingCode)}${SEPARATOR})?`,
    `(?:${createDigitsSource(trunkPrefix)}${SEPARATOR})?`,
    createDigitsSource(phone.nationalNumber),
  ].join('');
}

/** No digit may touch the match, except one of `signPhones`: OCR can lose the gap between two numbers. */
export function createPhonePattern(
  phone: PhoneNumber,
  signPhones: PhoneNumber[],
): RegExp {
  const anyPhone = signPhones.map(createPhoneSource).join('|');
  return new RegExp(
    [
      `\\s*(?:${NOT_AFTER_NUMBER}|(?<=${anyPhone}))${NOT_IN_WORD}`,
      createPhoneSource(phone),
      `(?:(?![\\d@])|(?=${anyPhone}))`,
    ].join(''),
    'gi',
  );
}

/** Does not match inside a longer address. A label (e-mail.) may touch the match. */
export function createEmailPattern(address: string): RegExp {
  return new RegExp(
    [
      `\\s*(?:(?<!${ALPHANUMERIC}[._%+'-]?)|(?<=e-?mail[.-]?))`,
      ...[...address].map(character => EMAIL_SYMBOLS[character] ?? character),
      `(?![.-]?${ALPHANUMERIC})`,
    ].join(''),
    'gi',
  );
}
