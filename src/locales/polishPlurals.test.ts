import {createI18n} from './createI18n';

const nativeDescriptor = Object.getOwnPropertyDescriptor(Intl, 'PluralRules')!;

// Hermes has no Intl.PluralRules, so index.js loads this polyfill.
beforeAll(() => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.requireActual('intl-pluralrules');
});

afterAll(() => {
  Object.defineProperty(Intl, 'PluralRules', nativeDescriptor);
});

test.each([
  [1, '1 nowa oferta'],
  [2, '2 nowe oferty'],
  [5, '5 nowych ofert'],
  [12, '12 nowych ofert'],
  [22, '22 nowe oferty'],
])('the polyfill gives count %d its Polish form', (count, expected) => {
  expect(Intl.PluralRules).not.toBe(nativeDescriptor.value);
  expect(createI18n('pl').t('feed.newJobs', {count})).toBe(expected);
});
