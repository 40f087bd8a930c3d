import { existsSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import xcode from 'xcode';
import { darkPalette, lightPalette } from '../../../src/theme/palettes';
import { fontFamilies } from '../../../src/theme/textStyles';
import {
  listFiles,
  readElements,
  readJson,
  readPlist,
  readText,
  resolvePath,
} from '../support/projectFiles';

const APP_DIRECTORY = 'ios/Asfound';
const ASSETS_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;
const PROJECT_PATH = 'ios/Asfound.xcodeproj/project.pbxproj';
const SCHEME_PATH =
  'ios/Asfound.xcodeproj/xcshareddata/xcschemes/Asfound.xcscheme';

const infoPlist = readPlist(`${APP_DIRECTORY}/Info.plist`);
const { objects } = xcode.project(resolvePath(PROJECT_PATH)).parseSync()
  .hash.project;
const fontFileNames = Object.values(fontFamilies).map(
  (family) => `${family}.ttf`,
);

/** The parser keeps each object's comment as a string entry beside it. */
function listObjects(type: string): any[] {
  return Object.values(objects[type]).filter(
    (value) => typeof value === 'object',
  );
}

function removeQuotes(value: string) {
  return value.replaceAll('"', '');
}

/** Returns the paths, relative to ios/, of the files in a build phase. */
function listPhasePaths(phaseType: string): string[] {
  return listObjects(phaseType)[0].files.map(({ value: id }) =>
    removeQuotes(
      objects.PBXFileReference[objects.PBXBuildFile[id].fileRef].path,
    ),
  );
}

/** Returns the app target's Debug and Release values. */
function listBuildSettingValues(name: string) {
  return listObjects('XCBuildConfiguration')
    .filter(({ buildSettings }) => buildSettings.INFOPLIST_FILE)
    .map(({ buildSettings }) => removeQuotes(buildSettings[name]));
}

test('every object id in the project is defined', () => {
  const definedIds = Object.values(objects).flatMap(Object.keys);

  expect(definedIds).toEqual(
    expect.arrayContaining(readText(PROJECT_PATH).match(/\b[0-9A-F]{24}\b/g)),
  );
});

test('the scheme refers only to targets of the project', () => {
  const referencedIds = readElements(SCHEME_PATH, 'BuildableReference').map(
    (reference) => reference.BlueprintIdentifier,
  );

  expect(Object.keys(objects.PBXNativeTarget)).toEqual(
    expect.arrayContaining(referencedIds),
  );
});

test('the target compiles exactly the Swift files on disk', () => {
  const compiledPaths = listPhasePaths('PBXSourcesBuildPhase').map((filePath) =>
    path.join('ios', filePath),
  );

  expect(compiledPaths.sort()).toEqual(
    listFiles(APP_DIRECTORY, /\.swift$/).sort(),
  );
});

test.each(listPhasePaths('PBXResourcesBuildPhase'))(
  'the resource %s exists',
  (filePath) => {
    expect(existsSync(resolvePath(`ios/${filePath}`))).toBe(true);
  },
);

test.each([
  ...fontFileNames,
  'PrivacyInfo.xcprivacy',
  `${infoPlist.UILaunchStoryboardName}.storyboard`,
])('%s is copied into the app', (fileName) => {
  const resourceNames = listPhasePaths('PBXResourcesBuildPhase').map(
    (filePath) => path.basename(filePath),
  );

  expect(resourceNames).toContain(fileName);
});

test('Info.plist registers the text fonts and the icon font', () => {
  expect([...infoPlist.UIAppFonts].sort()).toEqual(
    [...fontFileNames, 'Ionicons.ttf'].sort(),
  );
});

test('the scene starts the component that index.js registers', () => {
  expect(readText(`${APP_DIRECTORY}/SceneDelegate.swift`)).toContain(
    `withModuleName: "${readJson('app.json').name}"`,
  );
});

test('the bundle id is app.asfound', () => {
  expect(listBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
    'app.asfound',
    'app.asfound',
  ]);
});

test('the version equals the one in package.json', () => {
  const { version } = readJson('package.json');

  expect(listBuildSettingValues('MARKETING_VERSION')).toEqual([
    version,
    version,
  ]);
});

test.each(
  readJson(`${ASSETS_DIRECTORY}/AppIcon.appiconset/Contents.json`).images,
)(
  'the app icon $filename is opaque and of its declared size',
  async ({ filename, size, scale }) => {
    const pixelCount = parseFloat(size) * parseFloat(scale);

    const icon = sharp(
      resolvePath(`${ASSETS_DIRECTORY}/AppIcon.appiconset/${filename}`),
    );

    expect(await icon.metadata()).toMatchObject({
      width: pixelCount,
      height: pixelCount,
      hasAlpha: false,
    });
  },
);

test('every file of the launch screen image exists', () => {
  const [{ image }] = readElements(
    `${APP_DIRECTORY}/LaunchScreen.storyboard`,
    'imageView',
  );
  const directory = `${ASSETS_DIRECTORY}/${image}.imageset`;

  const declaredPaths = readJson(`${directory}/Contents.json`).images.map(
    ({ filename }) => path.join(directory, filename),
  );

  expect(listFiles(directory, /\.png$/).sort()).toEqual(declaredPaths.sort());
});

test('the splash backgrounds equal the app backgrounds', () => {
  const { colors } = readJson(
    `${ASSETS_DIRECTORY}/Background.colorset/Contents.json`,
  );

  const backgrounds = colors.map(
    ({
      color: {
        components: { red, green, blue },
      },
    }) => `#${red}${green}${blue}`.replaceAll('0x', ''),
  );

  expect(backgrounds).toEqual([
    lightPalette.background,
    darkPalette.background,
  ]);
});
