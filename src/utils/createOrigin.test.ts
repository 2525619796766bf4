import type {Origin} from '@/atoms/origin';

import {BUDAPEST} from '../../test/support/fixtures';
import {moveOrigin} from './createOrigin';

const origin: Origin = {...BUDAPEST, source: 'device', cityName: 'Stored name'};
const warsaw = {lat: 52.2297, lng: 21.0122};

test('GPS noise leaves the origin untouched', () => {
  expect(moveOrigin(origin, {...BUDAPEST, lat: 47.5014})).toBe(origin);
});

test('a short move keeps the stored city name', () => {
  expect(moveOrigin(origin, {...BUDAPEST, lat: 47.504})).toEqual({
    ...origin,
    lat: 47.504,
  });
});

test('a journey looks the city up again', () => {
  expect(moveOrigin(origin, warsaw).cityName).toBe('Warszawa');
});

test('a chosen city does not follow the device', () => {
  const cityOrigin: Origin = {...origin, source: 'city'};

  expect(moveOrigin(cityOrigin, warsaw)).toBe(cityOrigin);
});
