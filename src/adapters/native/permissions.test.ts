import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import {createNativePermissions} from './permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;

function setAnswer(
  method: typeof checkMultiple,
  statuses: PermissionStatus[],
): void {
  jest
    .mocked(method)
    .mockImplementation(permissions =>
      Promise.resolve(
        Object.fromEntries(
          permissions.map((permission, index) => [permission, statuses[index]]),
        ) as Record<Permission, PermissionStatus>,
      ),
    );
}

function setAndroidVersion(apiLevel: number): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
] as const)(
  'maps the system status %s to %s',
  async (systemStatus, expected) => {
    setAnswer(checkMultiple, [systemStatus]);

    expect(await createNativePermissions().check('camera')).toBe(expected);
  },
);

it("requests the platform's location permissions together", async () => {
  setAnswer(requestMultiple, ['granted', 'granted']);

  await createNativePermissions().request('location');

  expect(requestMultiple).toHaveBeenLastCalledWith(
    Platform.select({
      android: [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION],
      ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE] as Permission[],
    }),
  );
});

it("accepts Android's approximate location", async () => {
  setAndroidVersion(31);
  setAnswer(requestMultiple, ['denied', 'granted']);

  expect(await createNativePermissions().request('location')).toBe('granted');
});

describe('after a request was blocked', () => {
  const permissions = createNativePermissions();

  beforeEach(async () => {
    setAnswer(requestMultiple, ['blocked']);
    await permissions.request('camera');
    setAnswer(checkMultiple, ['denied']);
  });

  it('stays blocked although the check cannot tell', async () => {
    expect(await permissions.check('camera')).toBe('blocked');
  });

  it('notices a grant in the system settings', async () => {
    setAnswer(checkMultiple, ['granted']);

    expect(await permissions.check('camera')).toBe('granted');
  });

  it('may ask again after a visit to the system settings', async () => {
    await permissions.openSettings();

    expect(await permissions.check('camera')).toBe('requestable');
  });
});

describe('notifications', () => {
  it.each([
    [32, 'blocked'],
    [33, 'requestable'],
  ])('that are off on Android API %i are %s', async (apiLevel, expected) => {
    setAndroidVersion(apiLevel);
    jest
      .mocked(checkNotifications)
      .mockResolvedValue({status: 'denied', settings: {}});

    expect(await createNativePermissions().check('notifications')).toBe(
      expected,
    );
  });

  it('are granted when the user allows them', async () => {
    jest
      .mocked(requestNotifications)
      .mockResolvedValue({status: 'granted', settings: {}});

    expect(await createNativePermissions().request('notifications')).toBe(
      'granted',
    );
  });
});
