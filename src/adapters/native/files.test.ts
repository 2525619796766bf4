import {copyFile} from '@dr.pogodin/react-native-fs';

import {nativeFiles} from './files';

/** Contents by path; a directory has the content `directory`. */
const mockEntries = new Map<string, string>();

// As on iOS, a missing source and an existing destination are errors.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const rejectUnless = (condition: boolean): Promise<void> =>
    condition ? Promise.resolve() : Promise.reject(new Error('File error'));
  const copyEntry = async (uri: string, destination: string): Promise<void> => {
    const content = mockEntries.get(uri.replace('file://', ''));
    await rejectUnless(content !== undefined && !mockEntries.has(destination));
    mockEntries.set(destination, content ?? '');
  };

  return {
    CachesDirectoryPath: '/cache',
    DocumentDirectoryPath: '/documents',
    exists: (path: string) => Promise.resolve(mockEntries.has(path)),
    mkdir: (path: string) =>
      Promise.resolve(mockEntries.set(path, 'directory')),
    unlink: (path: string) => rejectUnless(mockEntries.delete(path)),
    copyFile: jest.fn(copyEntry),
    async moveFile(source: string, destination: string) {
      await copyEntry(source, destination);
      mockEntries.delete(source);
    },
    async readdir(directory: string) {
      await rejectUnless(mockEntries.has(directory));
      return [...mockEntries.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1));
    },
  };
});

const PHOTO = {uri: 'file:///cache/sign.jpg'};

beforeEach(() => {
  mockEntries.clear();
  mockEntries.set('/cache/sign.jpg', 'sign');
});

it('stores a photo outside the cache directory', async () => {
  await nativeFiles.storePhoto(PHOTO, 'a.jpg');

  expect(await nativeFiles.getStoredPhoto('a.jpg')).toEqual({
    uri: 'file:///documents/photos/a.jpg',
  });
});

it('keeps a photo that is stored over itself', async () => {
  await nativeFiles.storePhoto(PHOTO, 'a.jpg');

  await nativeFiles.storePhoto(
    await nativeFiles.getStoredPhoto('a.jpg'),
    'a.jpg',
  );

  expect(mockEntries.get('/documents/photos/a.jpg')).toBe('sign');
});

it('stores nothing when the copy fails halfway', async () => {
  jest.mocked(copyFile).mockImplementationOnce((_uri, destination) => {
    mockEntries.set(destination, 'si');
    return Promise.reject(new Error('No space left'));
  });

  await expect(nativeFiles.storePhoto(PHOTO, 'a.jpg')).rejects.toThrow(
    'No space left',
  );
  expect(await nativeFiles.listStoredPhotos()).toEqual([]);
});

it('lists the photos that were stored and not deleted', async () => {
  await nativeFiles.storePhoto(PHOTO, 'a.jpg');
  await nativeFiles.storePhoto(PHOTO, 'b.jpg');

  await nativeFiles.deleteStoredPhoto('a.jpg');

  expect(await nativeFiles.listStoredPhotos()).toEqual(['b.jpg']);
});

it('accepts the deletion of an absent photo', async () => {
  await expect(nativeFiles.deleteStoredPhoto('a.jpg')).resolves.toBeUndefined();
});

it('rejects a request for an absent photo', async () => {
  await expect(nativeFiles.getStoredPhoto('a.jpg')).rejects.toThrow('a.jpg');
});

it('gives an upload part the name and type that Android requires', async () => {
  expect(await nativeFiles.createUploadPart(PHOTO)).toEqual({
    uri: PHOTO.uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
