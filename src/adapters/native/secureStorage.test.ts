import {createNativeSecureStorage} from './secureStorage';
import {createNativeStorage} from './storage';

const mockKeychain = new Map<string, string>();

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-encrypted-storage', () => ({
  getItem: (key: string) => Promise.resolve(mockKeychain.get(key) ?? null),
  setItem: (key: string, value: string) =>
    Promise.resolve(mockKeychain.set(key, value)),
  removeItem: (key: string) =>
    mockKeychain.delete(key)
      ? Promise.resolve()
      : Promise.reject(new Error('errSecItemNotFound')),
  clear: () => Promise.resolve(mockKeychain.clear()),
}));

beforeEach(() => mockKeychain.clear());

it('keeps a value across a restart', async () => {
  const storage = createNativeStorage();
  await createNativeSecureStorage(storage).setString('token', 'secret');

  expect(await createNativeSecureStorage(storage).getString('token')).toBe(
    'secret',
  );
});

it('discards a value left by a previous installation', async () => {
  mockKeychain.set('token', 'secret');

  const secureStorage = createNativeSecureStorage(createNativeStorage());

  expect(await secureStorage.getString('token')).toBeUndefined();
});

it('removes a value', async () => {
  const secureStorage = createNativeSecureStorage(createNativeStorage());
  await secureStorage.setString('token', 'secret');

  await secureStorage.remove('token');

  expect(await secureStorage.getString('token')).toBeUndefined();
});

it('accepts the removal of an absent value', async () => {
  const secureStorage = createNativeSecureStorage(createNativeStorage());

  await expect(secureStorage.remove('token')).resolves.toBeUndefined();
});
