import { readdirSync } from 'node:fs';
import {
  listAutolinkedLibraries,
  listFiles,
  readElements,
  readText,
} from '../native/support/projectFiles';

const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';
const XML_DIRECTORY = 'android/app/src/main/res/xml';

/** The Maven groups, by prefix, that libraries may bring into the app. */
const REVIEWED_MAVEN_GROUPS = [
  'androidx.',
  'com.facebook.fresco',
  'com.facebook.react',
  'com.google.android.material',
  'com.tom-roush',
  'io.github.react-native-async-storage',
  'org.jetbrains.kotlin',
];

const libraryDirectories = listAutolinkedLibraries().map(
  ({ platforms }) => platforms.android.sourceDir,
);
const libraryManifestPaths = [
  ...libraryDirectories,
  'node_modules/react-native/ReactAndroid',
].flatMap((directory) =>
  listFiles(`${directory}/src`, /(main|release).AndroidManifest\w*\.xml$/),
);
const [application] = readElements(MAIN_MANIFEST_PATH, 'application');

function listPermissions(
  manifestPaths: string[],
  { isRemoved }: { isRemoved: boolean },
) {
  return manifestPaths
    .flatMap((manifestPath) => readElements(manifestPath, 'uses-permission'))
    .filter((element) => (element['tools:node'] === 'remove') === isRemoved)
    .map((element) => element['android:name']);
}

function listMavenGroups(directory: string) {
  const scriptName = readdirSync(directory).find((name) =>
    name.startsWith('build.gradle'),
  );
  const coordinates = readText(`${directory}/${scriptName}`).matchAll(
    /^\s*(?:api|implementation|runtimeOnly)\b.*?["']([\w.-]+\.[\w-]+):[\w.-]+/gm,
  );
  return Array.from(coordinates, ([, group]) => group);
}

test('CAMERA is the only permission of a release, libraries included', () => {
  const appManifestPaths = [MAIN_MANIFEST_PATH, RELEASE_MANIFEST_PATH];
  const removed = listPermissions(appManifestPaths, { isRemoved: true });

  const declared = listPermissions(
    [...appManifestPaths, ...libraryManifestPaths],
    { isRemoved: false },
  );

  expect(declared.filter((name) => !removed.includes(name))).toEqual([
    'android.permission.CAMERA',
  ]);
});

test('a release removes INTERNET even if a Maven dependency declares it', () => {
  expect(
    listPermissions([RELEASE_MANIFEST_PATH], { isRemoved: true }),
  ).toContain('android.permission.INTERNET');
});

test('no library declares a background component', () => {
  const components = libraryManifestPaths.flatMap((manifestPath) =>
    ['service', 'receiver'].flatMap((tagName) =>
      readElements(manifestPath, tagName),
    ),
  );

  expect(components).toEqual([]);
});

test('only the device-info library names an unreviewed Maven group', () => {
  const directories = libraryDirectories.filter((directory) =>
    listMavenGroups(directory).some(
      (group) =>
        !REVIEWED_MAVEN_GROUPS.some((prefix) => group.startsWith(prefix)),
    ),
  );

  expect(directories).toEqual([
    expect.stringContaining('react-native-device-info'),
  ]);
});

test("device-info's install referrer client is excluded", () => {
  expect(readText('android/app/build.gradle')).toContain(
    'exclude group: "com.android.installreferrer"',
  );
});

test("no property enables device-info's optional Google libraries", () => {
  const properties =
    readText('android/build.gradle') + readText('android/gradle.properties');

  expect(properties).not.toMatch(/firebase|playServices/i);
});

test('cloud backup is off before Android 12', () => {
  expect(application['android:allowBackup']).toBe('false');
});

test('cloud backup excludes every storage domain from Android 12', () => {
  const rulesName = application['android:dataExtractionRules'].replace(
    '@xml/',
    '',
  );

  expect(readElements(`${XML_DIRECTORY}/${rulesName}.xml`, 'exclude')).toEqual(
    ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      domain,
      path: '.',
    })),
  );
});

test('WebView sends no usage statistics', () => {
  expect(readElements(MAIN_MANIFEST_PATH, 'meta-data')).toContainEqual({
    'android:name': 'android.webkit.WebView.MetricsOptOut',
    'android:value': 'true',
  });
});
