import {Platform} from 'react-native';

import {buildNotice} from '../../../test/support/fixtures';
import {createContactUrl, createMapsUrl} from './externalLinks';

test('a phone link holds only digits', () => {
  expect(createContactUrl('message', '+36 30 123?body=x#*', '')).toBe(
    'sms:+3630123',
  );
});

test('neither the address nor the title adds a mail header', () => {
  expect(
    createContactUrl('email', 'a?cc=b@example.com', 'Cook&bcc=c\r\n'),
  ).toBe('mailto:a%3Fcc%3Db@example.com?subject=Cook%26bcc%3Dc%0D%0A');
});

test('the maps link suits the platform and encodes the label', () => {
  const notice = buildNotice({lat: 47.5, lng: 19, businessName: 'A&B (Pest)'});

  expect(createMapsUrl(notice)).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=47.500000,19.000000&q=A%26B%20%28Pest%29',
      android:
        'geo:47.500000,19.000000?q=47.500000,19.000000(A%26B%20%28Pest%29)',
    }),
  );
});
