import type {Language} from '@/locales/languages';

import {parseAmount} from './parseAmount';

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
  expect(parseAmount(text, language)).toBe(expected);
});

test.each<[Language, string]>([
  ['en', '2.400'],
  ['hu', '2,400'],
  ['en', ''],
  ['en', '-5'],
  ['en', '12-15'],
  ['en', '25k'],
  ['pl', '5 tys.'],
  ['pl', '1e3'],
  ['pl', '2,4,0'],
])('%s refuses %j', (language, text) => {
  expect(parseAmount(text, language)).toBeNull();
});
