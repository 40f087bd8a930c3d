import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  COPIES_DIRECTORY,
  REPORTS_DIRECTORY,
} from '../../../src/persistence/fileLocations';
import { darkPalette, lightPalette } from '../../../src/theme/palettes';
import { fontFamilies } from '../../../src/theme/textStyles';
import {
  listFiles,
  readElements,
  readJson,
  readText,
  readXml,
  resolvePath,
} from '../support/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/asfound`;

const xmlPaths = listFiles('android/app/src', /\.xml$/);
const buildScript = readText('android/app/build.gradle');

/** Returns references such as `@color/background` and `@mipmap/ic_launcher`. */
function listDefinedResources() {
  return listFiles(`${MAIN_DIRECTORY}/res`, /\.(png|xml)$/).flatMap(
    (filePath) => {
      const [type] = path.basename(path.dirname(filePath)).split('-');
      if (type !== 'values') {
        return [`@${type}/${path.parse(filePath).name}`];
      }
      return ['color', 'string', 'style'].flatMap((tagName) =>
        readElements(filePath, tagName).map(
          ({ name }) => `@${tagName}/${name}`,
        ),
      );
    },
  );
}

test.each(xmlPaths)('%s is well-formed', (filePath) => {
  expect(() => readXml(filePath)).not.toThrow();
});

test('every referenced resource exists', () => {
  const references = xmlPaths
    .flatMap((filePath) => readText(filePath).match(/@\w+\/\w+/g) ?? [])
    // AppCompat provides the resources whose names start with abc_.
    .filter((reference) => !reference.includes('/abc_'));

  expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
});

test.each(['application', 'activity'])('the %s class exists', (tagName) => {
  const [element] = readElements(MANIFEST_PATH, tagName);
  const className = element['android:name'].slice(1);

  expect(readText(`${SOURCE_DIRECTORY}/${className}.kt`)).toContain(
    `class ${className} `,
  );
});

test('the activity starts the component that index.js registers', () => {
  expect(readText(`${SOURCE_DIRECTORY}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${readJson('app.json').name}"`,
  );
});

test('the application id is app.asfound', () => {
  expect(buildScript).toContain('applicationId "app.asfound"');
});

test('the version equals the one in package.json', () => {
  expect(buildScript).toContain(
    `versionName "${readJson('package.json').version}"`,
  );
});

test('a release is signed with the release key', () => {
  const [, signingConfig] = buildScript.match(
    /buildTypes \{.*?release \{.*?signingConfig (\S+)/s,
  );

  expect(signingConfig).toBe('signingConfigs.release');
});

test.each(Object.values(fontFamilies))('the font %s is packaged', (family) => {
  const [, assetsDirectory] = buildScript.match(/assets\.srcDir "(.+)"/);

  expect(
    existsSync(
      resolvePath(`android/app/${assetsDirectory}/fonts/${family}.ttf`),
    ),
  ).toBe(true);
});

test.each([
  ['values', lightPalette],
  ['values-night', darkPalette],
])(
  'the splash background in %s equals the app background',
  (directory, palette) => {
    expect(readText(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`)).toContain(
      `<color name="background">${palette.background}</color>`,
    );
  },
);

test.each([
  ['files-path', REPORTS_DIRECTORY.path],
  ['cache-path', COPIES_DIRECTORY.path],
])("the share provider's only %s is %s", (tagName, directory) => {
  const elements = readElements(
    `${MAIN_DIRECTORY}/res/xml/share_download_paths.xml`,
    tagName,
  );

  expect(elements).toMatchObject([{ path: `${directory}/` }]);
});

test('a right-to-left system language does not mirror the layout', () => {
  const [application] = readElements(MANIFEST_PATH, 'application');

  expect(application['android:supportsRtl']).toBe('false');
});
