import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {describe, it} from 'node:test';

import appJson from '../../../app.json';
import {listFiles} from '../listFiles';
import {ANDROID_MAIN_DIRECTORY} from '../paths';
import {readXml} from './readXml';

const RESOURCE_DIRECTORY = path.join(ANDROID_MAIN_DIRECTORY, 'res');
const SOURCE_DIRECTORY = path.join(ANDROID_MAIN_DIRECTORY, 'java/app/vitrina');

// AppCompat defines the resources whose names start with abc_.
const RESOURCE_REFERENCE =
  /@(color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g;

/** Each resource as it is referenced, such as `@color/brand`. */
function listResourceIds(): string[] {
  return listFiles(RESOURCE_DIRECTORY, /\.\w+$/).flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    if (type !== 'values') {
      return `@${type}/${path.parse(filePath).name}`;
    }
    return Array.from(
      readXml(filePath).matchAll(/<(color|string|style) name="(\w+)"/g),
      ([, valueType, name]) => `@${valueType}/${name}`,
    );
  });
}

describe('Android project', () => {
  const manifest = readXml(
    path.join(ANDROID_MAIN_DIRECTORY, 'AndroidManifest.xml'),
  );

  it('references only resources that exist', () => {
    const resourceIds = listResourceIds();
    const references = listFiles(ANDROID_MAIN_DIRECTORY, /\.xml$/).flatMap(
      filePath => readXml(filePath).match(RESOURCE_REFERENCE) ?? [],
    );

    assert.deepEqual(
      references.filter(id => !resourceIds.includes(id)),
      [],
    );
  });

  it('has the notification icon that the Notifee adapter names', () => {
    assert(listResourceIds().includes('@drawable/ic_notification'));
  });

  it('has a source file for each class in the manifest', () => {
    const missingPaths = Array.from(
      manifest.matchAll(/android:name="\.(\w+)"/g),
      ([, className]) => path.join(SOURCE_DIRECTORY, `${className}.kt`),
    ).filter(filePath => !existsSync(filePath));

    assert.deepEqual(missingPaths, []);
  });

  it('starts the component that index.js registers', () => {
    const activity = readFileSync(
      path.join(SOURCE_DIRECTORY, 'MainActivity.kt'),
      'utf8',
    );

    assert(
      activity.includes(`getMainComponentName(): String = "${appJson.name}"`),
    );
  });

  it('keeps its data out of backups', () => {
    assert.match(manifest, /android:allowBackup="false"/);
  });

  it('compiles app.env into the app, not .env', () => {
    const buildScript = readFileSync(
      path.join(ANDROID_MAIN_DIRECTORY, '../../build.gradle'),
      'utf8',
    );

    assert.match(
      buildScript,
      /defaultEnvFile = "app\.env"\s+apply from: .*dotenv\.gradle/,
    );
  });
});
