import {describe, expect, it} from 'vitest';

import {extractOcrResult} from '../../src/ocr/extractOcrResult.js';
import type {OcrResult} from '../../src/ocr/schemas.js';
import type {PhotoLocale} from '../../src/ocr/photoLocale.js';
import {createRecognizedLines} from './createRecognizedLines.js';

const BUDAPEST = {lat: 47.4979, lng: 19.0402};
const WARSAW = {lat: 52.2297, lng: 21.0122};

function extractFromText(text: string, locale: PhotoLocale): OcrResult {
  return extractOcrResult(createRecognizedLines(text.split('\n')), locale);
}

describe('phone extraction', () => {
  it.each([
    ['GB', 'Staff wanted Tel020 7946 0123', '+442079460123'],
    [
      'PL',
      'REGON 512345678, NIP 526-000-12-46, tel. 601 234 567',
      '+48601234567',
    ],
    ['HU', 'Kezdés: 2027.02.01. Tel.: 06-30/123-4567', '+36301234567'],
    ['HU', '30/123-45-67', '+36301234567'],
    ['HU', '0036 30 123 4567', '+36301234567'],
    ['HU', '(+36) 30 123 4567', '+36301234567'],
    ['HU', 'O6 3O 123 4567', '+36301234567'],
    ['HU', 'Órabér 2200 Ft 06 30 123 4567', '+36301234567'],
    ['GB', '+44 (0)20 7946 0123', '+442079460123'],
    ['GB', 'Tel 020 7946 0123 Fax 020 7946 0124', '+442079460123'],
    ['PL', 'ul. Długa 7 601 234 567', '+48601234567'],
    ['PL', 'tel. 601 234 567 8:00-16:00', '+48601234567'],
    ['PL', '601 234 567 - 30 zł/h', '+48601234567'],
    ['PL', 'tel./fax 22 612 34 56', '+48226123456'],
    ['PL', '0601-234-567', '+48601234567'],
    ['US', '1-501-SSS-0142', '+15015550142'],
    ['PL', '500-600-700', '+48500600700'],
    ['US', '1 (501) 555–0142', '+15015550142'],
    ['US', '501.555.2019', '+15015552019'],
    ['', '+48 601 234 567', '+48601234567'],
  ])('finds the one number in %s "%s"', (region, text, phone) => {
    expect(extractFromText(text, {region}).phones).toEqual([phone]);
  });

  it.each([
    'Zatrudnię kelnerkę, tel. 512 345 678 601 234 567',
    '512345678/601234567',
    '512345678601234567',
  ])('separates the two numbers in "%s"', text => {
    expect(extractFromText(text, {region: 'PL'}).phones).toEqual([
      '+48512345678',
      '+48601234567',
    ]);
  });

  it('reads middle dots as separators inside a number', () => {
    const text = '501·555·0142 | 501·555·0143';

    expect(extractFromText(text, {region: 'US'}).phones).toEqual([
      '+15015550142',
      '+15015550143',
    ]);
  });

  it.each([
    ['HU', 'Órabér: 2200-2500 Ft'],
    ['HU', '2200-2500'],
    ['HU', 'Nettó 300 000-450 000 Ft'],
    ['HU', 'Adószám: 22345678-2-41'],
    ['HU', 'Tel.: 06 70 123 456'],
    ['PL', 'Pensja 7000-12000 zł'],
    ['PL', 'Pensja7000-12000zt'],
    ['PL', '7000-12000'],
    ['PL', 'REGON\n512345678'],
    ['PL', 'Konto 61 1090 1014 0000 0712 1981 2874'],
    ['PL', '601234567@example.com'],
    ['US', 'Season job 06/2027 – 09/2027'],
    ['US', 'Lic. no. 5015550142'],
    ['GB', 'Open 07.30-18.00'],
  ])('finds no number in %s "%s"', (region, text) => {
    expect(extractFromText(text, {region}).phones).toEqual([]);
  });

  it.each([
    ['DE', BUDAPEST, '06 30 123 4567', '+36301234567'],
    ['US', WARSAW, '501 234 567', '+48501234567'],
  ])(
    "tries the photo's country before region %s",
    (region, position, text, phone) => {
      expect(extractFromText(text, {region, ...position}).phones).toEqual([
        phone,
      ]);
    },
  );

  it("falls back to the region when the photo's country has no such number", () => {
    const locale = {region: 'GB', ...BUDAPEST};

    expect(extractFromText('020 7946 0123', locale).phones).toEqual([
      '+442079460123',
    ]);
  });

  it('returns at most three distinct numbers', () => {
    const text =
      '601 234 561\n601-234-561\n601 234 562\n601 234 563\n601 234 564';

    expect(extractFromText(text, {region: 'PL'}).phones).toEqual([
      '+48601234561',
      '+48601234562',
      '+48601234563',
    ]);
  });
});

describe('e-mail extraction', () => {
  it.each([
    'CV: Praca@Example.com.',
    'e-mail:praca@example.com',
    'E-mail.praca@example.com',
    'E-mailpraca@@example.c0m',
    'praca @ example.com',
    '(praca@example.com)',
  ])('finds the address in "%s"', text => {
    expect(extractFromText(text, {region: 'PL'}).emails).toEqual([
      'praca@example.com',
    ]);
  });

  it.each([
    'pracaQexample.com',
    'praca@example.corn',
    'józef@example.com',
    'Follow us @example.shop',
  ])('finds no address in "%s"', text => {
    expect(extractFromText(text, {region: 'PL'}).emails).toEqual([]);
  });
});
