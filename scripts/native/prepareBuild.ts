// Gradle and Xcode run this in every build:
//   prepareBuild.ts <android|ios> <debug|release> <the app's assets directory>
import {
  chmodSync,
  copyFileSync,
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';

import {loadEnvironment, rootDirectory} from '../loadEnvironment';
import {findReleaseErrors} from './findReleaseErrors';

const [platform, buildKind, assetsDirectory] = process.argv.slice(2);
if (!platform || !assetsDirectory) {
  throw new Error(
    'Expected the arguments platform, buildKind and assetsDirectory',
  );
}

// Gradle and Xcode do not read .env, so the signing variables must not come from it.
const buildEnvironment = {...process.env};
loadEnvironment();
const {STREET_TILES_PATH = ''} = process.env;

const archivePath = path.resolve(rootDirectory, STREET_TILES_PATH);
const hasStreetArchive =
  statSync(archivePath, {throwIfNoEntry: false})?.isFile() ?? false;

if (buildKind === 'release') {
  const appSettings: {API_URL?: string} = parseEnv(
    readFileSync(path.join(rootDirectory, 'app.env'), 'utf8'),
  );
  const errors = findReleaseErrors({
    platform,
    apiUrl: appSettings.API_URL ?? '',
    hasStreetArchive,
    environment: {...buildEnvironment, STREET_TILES_PATH},
  });
  if (errors.length > 0) {
    // Xcode lists the lines that start with "error:".
    errors.forEach(message => console.error(`error: ${message}`));
    process.exit(1);
  }
}

const outputPath = path.join(assetsDirectory, 'map/streets.pmtiles');
rmSync(outputPath, {force: true});
if (hasStreetArchive) {
  mkdirSync(path.dirname(outputPath), {recursive: true});
  copyFileSync(archivePath, outputPath);
  // A read-only copy would break the build steps that overwrite or sign it.
  chmodSync(outputPath, 0o644);
} else {
  console.log(
    `warning: STREET_TILES_PATH "${STREET_TILES_PATH}" is not a file; the map uses the overview archive only`,
  );
}
