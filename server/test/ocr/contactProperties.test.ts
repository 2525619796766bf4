import fc from 'fast-check';
import {isValidPhoneNumber} from 'libphonenumber-js/max';
import {describe, expect, it} from 'vitest';

import {normalizeTypedEmail} from '../../src/ocr/emailAddresses.js';
import {extractOcrResult} from '../../src/ocr/extractOcrResult.js';
import type {OcrResult} from '../../src/ocr/schemas.js';
import {normalizeTypedPhone} from '../../src/ocr/phoneNumbers.js';
import {createRecognizedLines} from './createRecognizedLines.js';

const PARAMETERS = {seed: 20270110, numRuns: 500};

const PHONE_FORMATS = [
  {region: 'HU', pattern: '06 30 ### ####', prefix: '+3630'},
  {region: 'HU', pattern: '+36 20 ### ## ##', prefix: '+3620'},
  {region: 'PL', pattern: '60# ### ###', prefix: '+4860'},
  {region: 'PL', pattern: '+48 50# ### ###', prefix: '+4850'},
  {region: 'GB', pattern: '020 7### ####', prefix: '+44207'},
  {region: 'US', pattern: '501 5## ####', prefix: '+15015'},
];

const printedPhone = fc
  .tuple(
    fc.constantFrom(...PHONE_FORMATS),
    fc.stringMatching(/^\d{7}$/),
    fc.constantFrom(' ', '-', '.', '·', ''),
  )
  .map(([{region, pattern, prefix}, digits, separator]) => {
    let digitCount = 0;
    const text = pattern
      .replaceAll('#', () => digits.charAt(digitCount++))
      .replaceAll(' ', separator);
    return {region, text, number: prefix + digits.slice(0, digitCount)};
  });

const amount = fc.integer({min: 1000, max: 99_999});
const distractor = fc.oneof(
  fc
    .tuple(amount, amount, fc.constantFrom('Ft', 'zł', 'PLN', '€'))
    .map(([from, to, currency]) => `${from}-${to} ${currency}`),
  fc
    .date({
      min: new Date('2020-01-01'),
      max: new Date('2039-12-31'),
      noInvalidDate: true,
    })
    .map(date => date.toISOString().slice(0, 16).replace('T', ' ')),
  fc.stringMatching(/^(REGON|NIP|KRS|Adószám|VAT no\.):? \d{9,10}$/),
);

function extractFromText(text: string, region: string): OcrResult {
  return extractOcrResult(createRecognizedLines([text]), {region});
}

describe('contact extraction properties', () => {
  it('finds a printed number beside any distractor, and nothing else', () => {
    fc.assert(
      fc.property(
        printedPhone,
        distractor,
        distractor,
        (phone, before, after) => {
          const text = `${before}, tel. ${phone.text}, ${after}`;

          expect(extractFromText(text, phone.region).phones).toEqual([
            phone.number,
          ]);
        },
      ),
      PARAMETERS,
    );
  });

  it('normalises a typed number to the same value as a printed one', () => {
    fc.assert(
      fc.property(printedPhone, ({text, region, number}) => {
        expect(normalizeTypedPhone(text, {region})).toBe(number);
      }),
      PARAMETERS,
    );
  });

  it('finds an address in any letter case', () => {
    const address = fc.stringMatching(
      /^[a-z]{2,8}[._][a-z\d]{1,8}@[a-z]{2,10}\.(com|hu|pl|co\.uk)$/,
    );
    fc.assert(
      fc.property(fc.mixedCase(address), text => {
        expect(extractFromText(`CV: ${text}.`, 'GB').emails).toEqual([
          text.toLowerCase(),
        ]);
      }),
      PARAMETERS,
    );
  });

  it('returns only valid contacts for arbitrary text', () => {
    const fragment = fc.oneof(
      fc.string({unit: 'binary', maxLength: 3}),
      fc.stringMatching(/^[\d +()./-]{1,14}$/),
      fc.emailAddress(),
    );
    fc.assert(
      fc.property(fc.array(fragment), fragments => {
        const {phones, emails} = extractFromText(fragments.join(' '), 'PL');

        expect(phones.filter(phone => isValidPhoneNumber(phone))).toEqual(
          phones,
        );
        expect(emails.map(normalizeTypedEmail)).toEqual(emails);
      }),
      PARAMETERS,
    );
  });
});
