import {copyFileAssets} from '@dr.pogodin/react-native-fs';

import {resolveAndroidAssetUrls, resolveIosAssetUrls} from './resolveAssetUrls';

const mockPaths = new Set<string>();
const mockAssets = new Set<string>();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  MainBundlePath: '/bundle',
  exists: (path: string) =>
    Promise.resolve(
      [...mockPaths].some(other => `${other}/`.startsWith(`${path}/`)),
    ),
  existsAssets: (path: string) => Promise.resolve(mockAssets.has(path)),
  mkdir: (path: string) => Promise.resolve(mockPaths.add(path)),
  copyFileAssets: jest.fn((_from: string, to: string) =>
    Promise.resolve(mockPaths.add(to)),
  ),
  moveFile: (from: string, to: string) =>
    Promise.resolve(mockPaths.add(to).delete(from)),
  unlink: (path: string) => {
    [...mockPaths]
      .filter(other => other.startsWith(path))
      .forEach(other => mockPaths.delete(other));
    return Promise.resolve();
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockPaths.clear();
  mockAssets.add('map/streets.pmtiles');
});

describe('Android', () => {
  test('the archives are read from app storage', async () => {
    expect(await resolveAndroidAssetUrls('1.0')).toEqual({
      bundleUrl: 'asset://',
      overviewArchiveUrl: 'file:///files/map/1.0/overview.pmtiles',
      streetArchiveUrl: 'file:///files/map/1.0/streets.pmtiles',
    });
  });

  test('each archive is copied once per version', async () => {
    await resolveAndroidAssetUrls('1.0');
    await resolveAndroidAssetUrls('1.0');

    expect(copyFileAssets).toHaveBeenCalledTimes(2);
  });

  test('a new version replaces the archives of the previous one', async () => {
    await resolveAndroidAssetUrls('1.0');
    await resolveAndroidAssetUrls('1.1');

    expect([...mockPaths]).toEqual([
      '/files/map/1.1',
      '/files/map/1.1/overview.pmtiles',
      '/files/map/1.1/streets.pmtiles',
    ]);
  });

  test('an interrupted copy is repeated', async () => {
    jest.mocked(copyFileAssets).mockImplementationOnce((_from, to) => {
      mockPaths.add(to);
      return Promise.reject(new Error('ENOSPC'));
    });
    await expect(resolveAndroidAssetUrls('1.0')).rejects.toThrow('ENOSPC');

    await resolveAndroidAssetUrls('1.0');

    expect(copyFileAssets).toHaveBeenCalledTimes(3);
  });

  test('a build without a street archive has no street URL', async () => {
    mockAssets.clear();

    expect((await resolveAndroidAssetUrls('1.0')).streetArchiveUrl).toBeNull();
  });
});

describe('iOS', () => {
  test('the archives are read from the main bundle', async () => {
    mockPaths.add('/bundle/map/streets.pmtiles');

    expect(await resolveIosAssetUrls()).toEqual({
      bundleUrl: 'asset://',
      overviewArchiveUrl: 'asset://map/overview.pmtiles',
      streetArchiveUrl: 'asset://map/streets.pmtiles',
    });
  });

  test('a build without a street archive has no street URL', async () => {
    expect((await resolveIosAssetUrls()).streetArchiveUrl).toBeNull();
  });
});
