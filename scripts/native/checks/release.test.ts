import assert from 'node:assert/strict';
import {spawnSync, type SpawnSyncReturns} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterEach, beforeEach, describe, it} from 'node:test';
import {parseEnv} from 'node:util';

import {rootDirectory} from '../../loadEnvironment';
import {findReleaseErrors, type ReleaseSettings} from '../findReleaseErrors';

const VALID_SETTINGS: ReleaseSettings = {
  platform: 'ios',
  apiUrl: 'https://jobs.example.com',
  hasStreetArchive: true,
  environment: {LINK_HOST: 'jobs.example.com'},
};

describe('release settings', () => {
  it('accepts complete settings', () => {
    assert.deepEqual(findReleaseErrors(VALID_SETTINGS), []);
  });

  const refusals: [string, Partial<ReleaseSettings>, RegExp][] = [
    ['an empty API_URL', {apiUrl: ''}, /^API_URL/],
    ['plain HTTP', {apiUrl: 'http://jobs.example.com'}, /^API_URL/],
    [
      'a LINK_HOST of another server',
      {environment: {LINK_HOST: 'example.org'}},
      /^LINK_HOST/,
    ],
    [
      'an unsigned Android build',
      {platform: 'android'},
      /ANDROID_KEYSTORE_PATH/,
    ],
  ];
  for (const [description, changes, expectedError] of refusals) {
    it(`refuses ${description}`, () => {
      assert.match(
        findReleaseErrors({...VALID_SETTINGS, ...changes}).join(),
        expectedError,
      );
    });
  }

  it('has only public settings in app.env', () => {
    const settings = parseEnv(
      readFileSync(path.join(rootDirectory, 'app.env'), 'utf8'),
    );

    assert.deepEqual(Object.keys(settings).sort(), [
      'API_URL',
      'BUGSNAG_API_KEY',
      'DEBUG_API_URL_ANDROID',
      'DEBUG_API_URL_IOS',
    ]);
  });
});

describe('street archive', () => {
  let directory: string;
  let archivePath: string;
  let bundledPath: string;

  function prepareBuild(buildKind: string): SpawnSyncReturns<string> {
    return spawnSync(
      process.execPath,
      [
        '--import',
        'tsx',
        'scripts/native/prepareBuild.ts',
        'ios',
        buildKind,
        directory,
      ],
      {
        cwd: rootDirectory,
        encoding: 'utf8',
        env: {...process.env, STREET_TILES_PATH: archivePath},
      },
    );
  }

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'vitrina-build-'));
    archivePath = path.join(directory, 'input.pmtiles');
    bundledPath = path.join(directory, 'map/streets.pmtiles');
  });

  afterEach(() => rmSync(directory, {recursive: true}));

  it('is copied into the app', () => {
    writeFileSync(archivePath, 'tiles');

    prepareBuild('debug');

    assert.equal(readFileSync(bundledPath, 'utf8'), 'tiles');
  });

  it('is optional in a debug build', () => {
    assert.equal(prepareBuild('debug').status, 0);
    assert(!existsSync(bundledPath));
  });

  it('is required in a release build', () => {
    const {status, stderr} = prepareBuild('release');

    assert.equal(status, 1);
    assert.match(stderr, /^error: STREET_TILES_PATH/);
  });
});
