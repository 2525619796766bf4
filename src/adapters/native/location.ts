import Geolocation from '@react-native-community/geolocation';

import type {
  LocationAdapter,
  PermissionsAdapter,
  PositionFix,
} from '@/adapters/types';

const TIMEOUT_MS = 12_000;
const MAX_FIX_AGE_MS = 10_000;
const SUFFICIENT_ACCURACY_METERS = 50;

function requestFix(enableHighAccuracy: boolean): Promise<PositionFix> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({coords, timestamp}) =>
        resolve({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMeters: coords.accuracy,
          timestamp,
        }),
      ({code, message}) =>
        reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
      {enableHighAccuracy, timeout: TIMEOUT_MS, maximumAge: MAX_FIX_AGE_MS},
    );
  });
}

/**
 * On Android, high accuracy means satellites alone, which fail indoors and
 * under the approximate permission, so the network is asked at the same time.
 */
function requestBestFix(): Promise<PositionFix> {
  const satelliteFix = requestFix(true);
  const networkFix = requestFix(false);

  const sufficientNetworkFix = networkFix.then(
    fix =>
      fix.accuracyMeters <= SUFFICIENT_ACCURACY_METERS ? fix : satelliteFix,
    () => satelliteFix,
  );
  return Promise.race([satelliteFix, sufficientNetworkFix]).catch(
    () => networkFix,
  );
}

export function createNativeLocation(
  permissions: Pick<PermissionsAdapter, 'check'>,
): LocationAdapter {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    // The library's Play services provider ignores `timeout`.
    locationProvider: 'android',
  });

  return {
    async getCurrentPosition() {
      // Without the permission, iOS would wait for the whole timeout.
      const status = await permissions.check('location');
      if (status !== 'granted') {
        throw new Error(`The location permission is ${status}`);
      }
      return requestBestFix();
    },
  };
}
