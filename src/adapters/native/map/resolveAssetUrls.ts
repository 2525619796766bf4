import {
  copyFileAssets,
  DocumentDirectoryPath,
  exists,
  existsAssets,
  MainBundlePath,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type {MapAssetUrls} from '@/adapters/mapTypes';

const BUNDLE_URL = 'asset://';
const OVERVIEW_FILE_NAME = 'overview.pmtiles';
const STREET_FILE_NAME = 'streets.pmtiles';

export async function resolveIosAssetUrls(): Promise<MapAssetUrls> {
  const hasStreets = await exists(`${MainBundlePath}/map/${STREET_FILE_NAME}`);
  return {
    bundleUrl: BUNDLE_URL,
    overviewArchiveUrl: `${BUNDLE_URL}map/${OVERVIEW_FILE_NAME}`,
    streetArchiveUrl: hasStreets
      ? `${BUNDLE_URL}map/${STREET_FILE_NAME}`
      : null,
  };
}

/**
 * MapLibre's Android asset source ignores byte ranges, which PMTiles needs
 * (maplibre-native#4360), so the archives are read from app storage.
 */
export async function resolveAndroidAssetUrls(
  appVersion: string,
): Promise<MapAssetUrls> {
  const mapDirectory = `${DocumentDirectoryPath}/map`;
  const versionDirectory = `${mapDirectory}/${appVersion}`;
  if (!(await exists(versionDirectory))) {
    if (await exists(mapDirectory)) {
      await unlink(mapDirectory);
    }
    await mkdir(versionDirectory);
  }
  const hasStreets = await existsAssets(`map/${STREET_FILE_NAME}`);
  return {
    bundleUrl: BUNDLE_URL,
    overviewArchiveUrl: await copyArchive(OVERVIEW_FILE_NAME, versionDirectory),
    streetArchiveUrl: hasStreets
      ? await copyArchive(STREET_FILE_NAME, versionDirectory)
      : null,
  };
}

/** The rename is atomic, so an interrupted copy never passes for an archive. */
async function copyArchive(
  fileName: string,
  outputDirectory: string,
): Promise<string> {
  const outputPath = `${outputDirectory}/${fileName}`;
  if (!(await exists(outputPath))) {
    const temporaryPath = `${outputPath}.partial`;
    await copyFileAssets(`map/${fileName}`, temporaryPath);
    await moveFile(temporaryPath, outputPath);
  }
  return `file://${outputPath}`;
}
