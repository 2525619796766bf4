import {describe, expect, it} from 'vitest';

import {normalizeTypedEmail} from '../../src/ocr/emailAddresses.js';
import {normalizeTypedPhone} from '../../src/ocr/phoneNumbers.js';

describe('normalizeTypedPhone', () => {
  it.each([
    ' 06-30/123-4567 ',
    '(+36) 30 123 4567',
    '0036 30 123 4567',
    'Tel.: 06 30 123 4567',
    '\u202a+36\u00a030\u2011123\u20114567\u202c',
  ])('accepts "%s"', text => {
    expect(normalizeTypedPhone(text, {region: 'hu'})).toBe('+36301234567');
  });

  it.each([
    '',
    '06 70 123 456',
    'ask inside',
    '06 30 123 4567, 06 30 123 4568',
    '06 30 123 4567 ext. 12',
    '06301234567\u0000',
  ])('refuses %j', text => {
    expect(normalizeTypedPhone(text, {region: 'HU'})).toBeNull();
  });

  it("tries the photo's country before the region", () => {
    const locale = {region: 'DE', lat: 47.4979, lng: 19.0402};

    expect(normalizeTypedPhone('06 30 123 4567', locale)).toBe('+36301234567');
  });

  it('refuses a national number when no country is known', () => {
    expect(normalizeTypedPhone('601 234 567', {region: 'ZZ'})).toBeNull();
  });
});

describe('normalizeTypedEmail', () => {
  it.each([
    ' Jobs@Example.com ',
    'mailto:jobs@example.com',
    'jobs@example.com.',
  ])('accepts "%s"', text => {
    expect(normalizeTypedEmail(text)).toBe('jobs@example.com');
  });

  it.each([
    '',
    'jobs@example',
    'jobs@example.com, hr@example.com',
    'jobs@example.com?bcc=hr@example.com',
  ])('refuses "%s"', text => {
    expect(normalizeTypedEmail(text)).toBeNull();
  });
});
