import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {describe, it} from 'node:test';

import {parse, parseOpenStep} from 'plist';

import appJson from '../../../app.json';
import packageJson from '../../../package.json';
import tokens from '../../../src/constant/tokens.json';
import {listFiles} from '../listFiles';
import {IOS_APP_DIRECTORY, IOS_DIRECTORY} from '../paths';
import {readXml} from './readXml';

interface ProjectObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, string | undefined>;
}

function readText(relativePath: string): string {
  return readFileSync(path.join(IOS_DIRECTORY, relativePath), 'utf8');
}

function findMissingPaths(relativePaths: (string | undefined)[]): unknown[] {
  return relativePaths.filter(
    relativePath =>
      relativePath !== undefined &&
      !existsSync(path.resolve(IOS_DIRECTORY, relativePath)),
  );
}

const projectText = readText('Vitrina.xcodeproj/project.pbxproj');
const {objects} = parseOpenStep(projectText) as unknown as {
  objects: Record<string, ProjectObject>;
};
const projectObjects = Object.values(objects);
const targetSettings = projectObjects.flatMap(({buildSettings}) =>
  buildSettings?.PRODUCT_NAME ? [buildSettings] : [],
);
const infoPlist = parse(readText('Vitrina/Info.plist')) as Record<
  string,
  unknown
>;

function listBuiltFileNames(phaseType: string): string[] {
  return projectObjects
    .filter(({isa}) => isa === phaseType)
    .flatMap(({files = []}) => files)
    .map(id => objects[objects[id]?.fileRef ?? '']?.path ?? '')
    .map(filePath => path.basename(filePath));
}

describe('Xcode project', () => {
  it('defines every object that it or its scheme references', () => {
    const scheme = readXml(
      path.join(
        IOS_DIRECTORY,
        'Vitrina.xcodeproj/xcshareddata/xcschemes/Vitrina.xcscheme',
      ),
    );
    const ids = (projectText + scheme).match(/\b[0-9A-F]{24}\b/g) ?? [];

    assert.deepEqual(
      ids.filter(id => !(id in objects)),
      [],
    );
  });

  it('references only files that exist', () => {
    const filePaths = projectObjects
      .filter(
        ({isa, sourceTree}) =>
          isa === 'PBXFileReference' && sourceTree === '<group>',
      )
      .map(fileReference => fileReference.path)
      // `pod install` writes these.
      .filter(filePath => !filePath?.startsWith('Target Support Files/'));
    const settingPaths = targetSettings.flatMap(settings => [
      settings.INFOPLIST_FILE,
      settings.SWIFT_OBJC_BRIDGING_HEADER,
      settings.CODE_SIGN_ENTITLEMENTS,
    ]);

    assert.deepEqual(findMissingPaths([...filePaths, ...settingPaths]), []);
  });

  it('compiles every Swift file', () => {
    const swiftFileNames = listFiles(IOS_APP_DIRECTORY, /\.swift$/).map(
      filePath => path.basename(filePath),
    );

    assert.deepEqual(
      listBuiltFileNames('PBXSourcesBuildPhase').sort(),
      swiftFileNames.sort(),
    );
  });

  it('bundles and registers every font of the design tokens', () => {
    const fontFileNames = Object.values(tokens.font).map(name => `${name}.ttf`);
    const resourceNames = listBuiltFileNames('PBXResourcesBuildPhase');

    assert.deepEqual(infoPlist.UIAppFonts, fontFileNames);
    assert.deepEqual(
      fontFileNames.filter(name => !resourceNames.includes(name)),
      [],
    );
  });

  it('has the version of package.json in both configurations', () => {
    assert.deepEqual(
      targetSettings.map(settings => settings.MARKETING_VERSION),
      [packageJson.version, packageJson.version],
    );
  });
});

describe('iOS app files', () => {
  it('has well-formed property lists and a well-formed launch screen', () => {
    for (const filePath of listFiles(
      IOS_APP_DIRECTORY,
      /\.(plist|xcprivacy|entitlements)$/,
    )) {
      assert.doesNotThrow(() => parse(readXml(filePath)));
    }
    assert.doesNotThrow(() =>
      readXml(path.join(IOS_APP_DIRECTORY, 'LaunchScreen.storyboard')),
    );
  });

  it('has every image that the asset catalog lists', () => {
    const imagePaths = listFiles(IOS_APP_DIRECTORY, /Contents\.json$/).flatMap(
      filePath => {
        const {images = []} = JSON.parse(readFileSync(filePath, 'utf8')) as {
          images?: {filename: string}[];
        };
        return images.map(({filename}) =>
          path.join(path.dirname(filePath), filename),
        );
      },
    );

    assert.deepEqual(findMissingPaths(imagePaths), []);
  });

  for (const language of ['en', 'hu', 'pl']) {
    it(`explains every permission in ${language}`, () => {
      const strings = parseOpenStep(
        `{${readText(`Vitrina/${language}.lproj/InfoPlist.strings`)}}`,
      ) as object;

      assert.deepEqual(
        Object.keys(strings),
        Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
      );
    });
  }

  it('allows no plain HTTP in a release build', () => {
    assert.equal(infoPlist.NSAppTransportSecurity, undefined);
  });

  it('declares the scene delegate, which the iOS 27 SDK requires', () => {
    assert.match(
      JSON.stringify(infoPlist.UIApplicationSceneManifest),
      /"UISceneDelegateClassName":"\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate"/,
    );
  });

  it('starts the component that index.js registers', () => {
    assert(
      readText('Vitrina/SceneDelegate.swift').includes(
        `withModuleName: "${appJson.name}"`,
      ),
    );
  });

  it('compiles app.env into the app, not .env', () => {
    assert.match(readText('Podfile'), /\['ENVFILE'\] = 'app\.env'/);
  });
});
