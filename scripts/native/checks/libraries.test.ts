import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, rmSync} from 'node:fs';
import path from 'node:path';
import {describe, it} from 'node:test';

import packageJson from '../../../package.json';
import {rootDirectory} from '../../loadEnvironment';
import {listFiles} from '../listFiles';
import {REACT_NATIVE_CLI_PATH} from '../paths';

interface AutolinkingConfig {
  project: {
    android: {packageName: string};
    ios: {xcodeProject: {name: string}};
  };
  dependencies: Record<string, {platforms: {android: unknown; ios: unknown}}>;
}

function runNode(...args: string[]): string {
  return execFileSync(process.execPath, args, {
    cwd: rootDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function hasNativeCode(packageName: string): boolean {
  return existsSync(
    path.join(rootDirectory, 'node_modules', packageName, 'android'),
  );
}

describe('autolinking', () => {
  const config = JSON.parse(
    runNode(REACT_NATIVE_CLI_PATH, 'config'),
  ) as AutolinkingConfig;

  it('finds both projects', () => {
    assert.equal(config.project.android.packageName, 'app.vitrina');
    assert.match(config.project.ios.xcodeProject.name, /^Vitrina\./);
  });

  it('links every dependency with native code on both platforms', () => {
    const unlinkedNames = Object.keys(packageJson.dependencies)
      .filter(name => name !== 'react-native' && hasNativeCode(name))
      .filter(name => {
        const platforms = config.dependencies[name]?.platforms;
        return !platforms?.android || !platforms.ios;
      });

    assert.deepEqual(unlinkedNames, []);
  });
});

describe('codegen', () => {
  for (const [platform, sourcePattern] of [
    ['android', /Spec\.java$/],
    ['ios', /-generated\.mm$/],
  ] as const) {
    it(`generates the ${platform} bindings`, () => {
      const outputDirectory = path.join(rootDirectory, 'out/codegen', platform);
      rmSync(outputDirectory, {recursive: true, force: true});

      runNode(
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        '--path=.',
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}`,
      );

      assert.notDeepEqual(listFiles(outputDirectory, sourcePattern), []);
    });
  }
});
