import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {rootDirectory} from '../loadEnvironment';
import {REACT_NATIVE_CLI_PATH} from './paths';

const FORBIDDEN_DIRECTORIES = [
  'dev',
  'e2e',
  'scripts',
  'server',
  'test',
  'node_modules/maplibre-gl',
  'node_modules/react-dom',
  'node_modules/react-native-web',
];

const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runMetro(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      REACT_NATIVE_CLI_PATH,
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in a Gradle or Xcode build, where Hermes does the optimising.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {cwd: rootDirectory, stdio: ['ignore', 'ignore', 'inherit']},
  );
}

function assertOnlyAppSources(sourceMapPath: string): void {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const containsSource = (relativePath: string): boolean =>
    sources.some(source =>
      source.startsWith(path.join(rootDirectory, relativePath)),
    );

  // Proves that the paths have the form that the next assertion looks for.
  assert(containsSource('src/'), `${sourceMapPath} lists nothing from src/`);
  for (const directory of FORBIDDEN_DIRECTORIES) {
    assert(
      !containsSource(`${directory}/`),
      `${sourceMapPath} lists a source from ${directory}/`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  assert(hermescPath, `hermesc has no binary for platform ${process.platform}`);
  execFileSync(
    path.join(
      rootDirectory,
      'node_modules/hermes-compiler/hermesc',
      hermescPath,
    ),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join(rootDirectory, 'out/bundle', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  mkdirSync(outputDirectory, {recursive: true});
  runMetro(platform, bundlePath);
  assertOnlyAppSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);
  console.log(
    `${platform}: ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(
      bytecodePath,
    )} of Hermes bytecode`,
  );
}
