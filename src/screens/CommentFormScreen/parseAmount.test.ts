import type {Language} from '@/locales/languages';

import {parseAmount} from './parseAmount';

const DECIMAL_SEPARATORS = {en: '.', hu: ',', pl: ','};

/** Reads `text` on a device whose region matches `language`. */
const parseInLanguage = (text: string, language: Language): number | null =>
  parseAmount(text, {language, decimalSeparator: DECIMAL_SEPARATORS[language]});

test.each<[Language, string, number]>([
  ['hu', '2 400', 2400],
  ['hu', '2\u00a0400', 2400],
  ['hu', '2.400', 2400],
  ['hu', '1.250.000', 1_250_000],
  ['hu', ' 2400 Ft ', 2400],
  ['hu', '2400,-', 2400],
  ['pl', '28,50', 28.5],
  ['pl', '28.5', 28.5],
  ['pl', '4.806,50 zł', 4806.5],
  ['en', '2,400', 2400],
  ['en', '£1,912.50', 1912.5],
  ['en', '28,50', 28.5],
])('%s reads %j as %d', (language, text, expected) => {
  expect(parseInLanguage(text, language)).toBe(expected);
});

test.each<[Language, string]>([
  ['en', '2.400'],
  ['hu', '2,400'],
  ['en', ''],
  ['en', '-5'],
  ['en', '12-15'],
  ['en', '25k'],
  ['pl', '28 50'],
  ['hu', '2000 2500'],
  ['pl', '5 tys.'],
  ['pl', '1e3'],
  ['pl', '2,4,0'],
])('%s refuses %j', (language, text) => {
  expect(parseInLanguage(text, language)).toBeNull();
});

test('English on a Hungarian device reads 2.400 as 2400', () => {
  expect(parseAmount('2.400', {language: 'en', decimalSeparator: ','})).toBe(
    2400,
  );
});
