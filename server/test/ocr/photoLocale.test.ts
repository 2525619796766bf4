import {describe, expect, it} from 'vitest';

import {getCurrencyCode, getLanguageHint} from '../../src/ocr/photoLocale.js';

describe('getCurrencyCode', () => {
  it.each([
    ['Budapest', 47.4979, 19.0402, 'HUF'],
    ['Warsaw', 52.2297, 21.0122, 'PLN'],
    ['London', 51.5074, -0.1278, 'GBP'],
    ['New York', 40.7128, -74.006, 'USD'],
    ['Madrid', 40.4168, -3.7038, 'EUR'],
    ['Tenerife', 28.4636, -16.2518, 'EUR'],
    ['Hong Kong', 22.3193, 114.1694, 'HKD'],
    ['the Atlantic', 30, -40, null],
  ])('returns the currency of %s', (_name, lat, lng, currency) => {
    expect(getCurrencyCode(lat, lng)).toBe(currency);
  });
});

describe('getLanguageHint', () => {
  it("prefers the photo's country to the region", () => {
    expect(getLanguageHint({region: 'HU', lat: 52.23, lng: 21.01})).toBe('pl');
  });

  it('uses the region without a position', () => {
    expect(getLanguageHint({region: 'HU'})).toBe('hu');
  });

  it('uses English in any other country', () => {
    expect(getLanguageHint({region: 'DE'})).toBe('en');
  });
});
