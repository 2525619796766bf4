import {nativeLocale} from './locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {languageCode: 'pl', languageTag: 'pl-PL'},
    {languageCode: 'en', languageTag: 'en-GB'},
  ],
}));

it('lists language codes without a region, in order of preference', () => {
  expect(nativeLocale.getLanguageCodes()).toEqual(['pl', 'en']);
});
