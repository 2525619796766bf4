import {buildProfile} from '../../test/support/fixtures';
import {getDeviceUpdate} from './getDeviceUpdate';

const WARSAW = {lat: 52.23, lng: 21.01};
const device = {
  language: 'en',
  timeZone: 'Europe/Budapest',
  origin: WARSAW,
} as const;

test('a profile that matches the device needs no update, wherever the origin has moved', () => {
  expect(getDeviceUpdate(buildProfile(), device)).toBeNull();
});

test('the profile follows the time zone of the device', () => {
  expect(getDeviceUpdate(buildProfile({timeZone: 'UTC'}), device)).toEqual({
    timeZone: 'Europe/Budapest',
  });
});

test('the profile follows the language of the app', () => {
  expect(getDeviceUpdate(buildProfile({language: 'hu'}), device)).toEqual({
    language: 'en',
  });
});

test('a missing home origin is taken from the origin', () => {
  const profile = buildProfile({homeLat: null, homeLng: null});

  expect(getDeviceUpdate(profile, device)).toEqual({
    homeLat: WARSAW.lat,
    homeLng: WARSAW.lng,
  });
});
