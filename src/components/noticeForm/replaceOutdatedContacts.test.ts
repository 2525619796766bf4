import type {Contacts} from '@/offline/types';

import {buildNoticeValues} from '../../../test/support/fixtures';
import {replaceOutdatedContacts} from './replaceOutdatedContacts';

const OLD_PHONE = '+36 30 123 4567';
const NEW_PHONE = '+36 30 123 4568';
const POLISH_PHONE = '+48 500 798 215';
const NO_CONTACTS: Contacts = {phones: [], emails: []};

function updateBody(
  body: string,
  previous: Partial<Contacts>,
  current: Partial<Contacts>,
): string {
  return replaceOutdatedContacts(
    buildNoticeValues({body, ...NO_CONTACTS, ...current}),
    {...NO_CONTACTS, ...previous},
    'HU',
  ).body;
}

describe('a corrected phone number', () => {
  test.each([
    [OLD_PHONE, '+36 30 123 4567'],
    [OLD_PHONE, '+36301234567'],
    [OLD_PHONE, '0036 30 123 4567'],
    [OLD_PHONE, '36 30 123 4567'],
    [OLD_PHONE, '06-30/123-45-67'],
    [OLD_PHONE, '06 (30) 123 – 4567'],
    [OLD_PHONE, '(06 30) 123.4567'],
    [OLD_PHONE, '(+36) 30 1234567'],
    [OLD_PHONE, '30/123\u00a04567'],
    [OLD_PHONE, 'O6 3O l23 4S67'],
    [POLISH_PHONE, '500798215'],
    [POLISH_PHONE, '0-500-798-215'],
    ['+44 20 7946 0084', '(020) 7946 0084'],
    ['+44 20 7946 0084', '+44 (0)20 7946 0084'],
  ])('%s is replaced when written as %j', (phone, written) => {
    expect(
      updateBody(
        `Tel:${written}, 8-16h`,
        {phones: [phone]},
        {phones: ['06301234568']},
      ),
    ).toBe(`Tel:${NEW_PHONE}, 8-16h`);
  });

  test.each([
    ['Hello 500798215', 'Hello #'],
    ['Pytaj o 500 798 215', 'Pytaj o #'],
    ['Anna (500 798 215)', 'Anna (#)'],
    ['8.00-16.00 500798215 24h', '8.00-16.00 # 24h'],
    ['500798215 500-798-215\n\n500 798 215', '# #\n\n#'],
    ['500798215500798215', '# #'],
  ])('%j becomes %j', (body, expected) => {
    expect(
      updateBody(body, {phones: [POLISH_PHONE]}, {phones: [NEW_PHONE]}),
    ).toBe(expected.replaceAll('#', NEW_PHONE));
  });

  test.each([
    'NIP 1500798215',
    '5007982150',
    '+420 500 798 215',
    '500 798\n215 zł',
    '500798215@example.com',
    'Kelner  \n\n  500 zł',
  ])('%j stays unchanged', body => {
    expect(
      updateBody(body, {phones: [POLISH_PHONE]}, {phones: [NEW_PHONE]}),
    ).toBe(body);
  });
});

test.each([
  ['CV: JOBS@Example.com.', 'CV: work@example.com.'],
  ['jobs @ example.c0m', 'work@example.com'],
  ['E-mail.jobs@example.com', 'E-mail.work@example.com'],
  ['hr.jobs@example.com', 'hr.jobs@example.com'],
  ['myjobs@example.com', 'myjobs@example.com'],
  ['jobs@example.com.pl', 'jobs@example.com.pl'],
])('with a corrected address, %j becomes %j', (body, expected) => {
  expect(
    updateBody(
      body,
      {emails: ['jobs@example.com']},
      {emails: ['Work@example.com']},
    ),
  ).toBe(expected);
});

test.each([
  ['Call 06 30 123 4567 today', 'Call today'],
  ['Cook\n06301234567 06301234567\nAsk inside', 'Cook\nAsk inside'],
  ['Cook\n\njobs@example.com', 'Cook'],
])('with its contacts removed, %j becomes %j', (body, expected) => {
  expect(
    updateBody(body, {phones: [OLD_PHONE], emails: ['jobs@example.com']}, {}),
  ).toBe(expected);
});

test.each([
  [['+48500798215', '06301234567'], 'Ola 500798215, Anna 06301234567'],
  [[OLD_PHONE], 'Ola, Anna 06301234567'],
  [[NEW_PHONE], `Ola, Anna ${NEW_PHONE}`],
  [[NEW_PHONE, '+48500798216'], `Ola +48 500 798 216, Anna ${NEW_PHONE}`],
  [[POLISH_PHONE, OLD_PHONE, NEW_PHONE], 'Ola 500798215, Anna 06301234567'],
])('two numbers changed to %j give %j', (phones, expected) => {
  expect(
    updateBody(
      'Ola 500798215, Anna 06301234567',
      {phones: [POLISH_PHONE, OLD_PHONE]},
      {phones},
    ),
  ).toBe(expected);
});

test('an occurrence is removed when its correction would exceed the length limit', () => {
  const text = 'x'.repeat(1974);

  expect(
    updateBody(
      `500798215 500798215 ${text}`,
      {phones: [POLISH_PHONE]},
      {phones: [NEW_PHONE]},
    ),
  ).toBe(`${NEW_PHONE} ${text}`);
});
