import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import type {PermissionStatus, PositionFix} from '@/adapters/types';

import {createNativeLocation} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

/** A number is the accuracy of a fix, in metres. */
type ProviderResult = number | 'error' | 'pending';

function getPosition(
  results: {satellite: ProviderResult; network: ProviderResult},
  status: PermissionStatus = 'granted',
): Promise<PositionFix> {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((onSuccess, onError, options) => {
      const isSatellite = options?.enableHighAccuracy;
      const result = isSatellite ? results.satellite : results.network;
      const respond = (): void => {
        if (result === 'error') {
          onError?.({code: 3, message: 'Timed out'} as GeolocationError);
        } else if (result !== 'pending') {
          onSuccess({
            coords: {latitude: 47.5, longitude: 19.06, accuracy: result},
            timestamp: 1000,
          } as GeolocationResponse);
        }
      };
      // The network answers first, as on a phone.
      if (isSatellite) {
        setImmediate(respond);
      } else {
        respond();
      }
    });
  return createNativeLocation({
    check: () => Promise.resolve(status),
  }).getCurrentPosition();
}

it('returns an accurate network fix without waiting for satellites', async () => {
  expect(await getPosition({satellite: 'pending', network: 30})).toEqual({
    lat: 47.5,
    lng: 19.06,
    accuracyMeters: 30,
    timestamp: 1000,
  });
});

it('waits for satellites when the network fix is inaccurate', async () => {
  expect(await getPosition({satellite: 8, network: 900})).toMatchObject({
    accuracyMeters: 8,
  });
});

it('waits for satellites when the network gives no fix', async () => {
  expect(await getPosition({satellite: 8, network: 'error'})).toMatchObject({
    accuracyMeters: 8,
  });
});

it('returns an inaccurate network fix when satellites give none', async () => {
  expect(await getPosition({satellite: 'error', network: 900})).toMatchObject({
    accuracyMeters: 900,
  });
});

it('rejects when neither source gives a fix', async () => {
  await expect(
    getPosition({satellite: 'error', network: 'error'}),
  ).rejects.toThrow('code 3');
});

it('rejects without the permission', async () => {
  await expect(
    getPosition({satellite: 8, network: 30}, 'requestable'),
  ).rejects.toThrow('permission is requestable');
});

it('keeps the library from showing a permission prompt', () => {
  createNativeLocation({check: jest.fn()});

  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({skipPermissionRequests: true}),
  );
});
