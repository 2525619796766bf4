import {createI18n} from '@/locales/createI18n';
import type {NoticeValues} from '@/offline/types';

import {BUDAPEST, buildNoticeValues} from '../../../test/support/fixtures';
import {createNoticeSchema} from './createNoticeSchema';

const WARSAW = {lat: 52.2297, lng: 21.0122};
const {t} = createI18n('en');

function listInvalidFields(
  values: Partial<NoticeValues>,
  region = 'HU',
): string[] {
  const {error} = createNoticeSchema(t, region).safeParse({
    ...buildNoticeValues(),
    ...values,
  });
  return error?.issues.map(({path}) => path.join('.')) ?? [];
}

test.each([
  ['06 30 123 4567', BUDAPEST, 'DE'],
  ['501 234 567', WARSAW, 'US'],
  ['0-600-100-200', WARSAW, 'US'],
  ['(0-22) 123 45 67', BUDAPEST, 'PL'],
  ['0048 600 100 200', WARSAW, 'PL'],
  ['020 7946 0123', BUDAPEST, 'GB'],
  ['Tel: 06-30/123-4567', BUDAPEST, 'HU'],
  ['\u202A+48 501 234 567\u202C', BUDAPEST, '419'],
])('accepts the phone %j at %j in region %s', (phone, position, region) => {
  expect(listInvalidFields({phones: [phone], position}, region)).toEqual([]);
});

test.each(['06 70 123 456', '+36 30', 'ask inside', '06 30 123 4567 x12'])(
  'refuses the phone %j',
  phone => {
    expect(listInvalidFields({phones: ['', phone]})).toEqual(['phones.1']);
  },
);

test('leaves a national number as typed, for the server to read', () => {
  const values = buildNoticeValues({phones: ['06 30 123 4567']});

  expect(createNoticeSchema(t, 'DE').parse(values).phones).toEqual([
    '06 30 123 4567',
  ]);
});

test('drops blank contact rows', () => {
  const values = buildNoticeValues({phones: [' '], emails: ['']});

  expect(createNoticeSchema(t, 'HU').parse(values)).toMatchObject({
    phones: [],
    emails: [],
  });
});

test('accepts an address with capitals and a final full stop', () => {
  expect(listInvalidFields({emails: [' Praca@Example.com.']})).toEqual([]);
});

test('reports every invalid field at once', () => {
  const values = {
    title: ' a  ',
    phones: ['123'],
    emails: ['allas@szilva'],
    category: null,
  };

  expect(listInvalidFields(values).sort()).toEqual([
    'category',
    'emails.0',
    'phones.0',
    'title',
  ]);
});

test('asks for the pin before judging a phone number', () => {
  expect(listInvalidFields({phones: ['501 234 567'], position: null})).toEqual([
    'position',
  ]);
});
