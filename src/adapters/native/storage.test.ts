import {createNativeStorage} from './storage';

// MMKV switches to its own in-memory implementation under Jest.
jest.mock('react-native-nitro-modules', () => ({}));

it('returns a stored value', () => {
  const storage = createNativeStorage();

  storage.setString('language', 'hu');

  expect(storage.getString('language')).toBe('hu');
});

it('returns undefined for a removed key', () => {
  const storage = createNativeStorage();
  storage.setString('language', 'hu');

  storage.remove('language');

  expect(storage.getString('language')).toBeUndefined();
});
