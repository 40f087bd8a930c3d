import {
  listAutolinkedLibraries,
  listFiles,
  readPlist,
  readText,
} from '../native/support/projectFiles';

const APP_MANIFEST_PATH = 'ios/Asfound/PrivacyInfo.xcprivacy';

const infoPlist = readPlist('ios/Asfound/Info.plist');
const libraries = listAutolinkedLibraries();

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist(APP_MANIFEST_PATH)).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the privacy manifest gives the reason for reading free space', () => {
  expect(readPlist(APP_MANIFEST_PATH).NSPrivacyAccessedAPITypes).toContainEqual(
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['E174.1']),
    },
  );
});

test("no library's privacy manifest declares tracking or collected data", () => {
  const manifestPaths = libraries.flatMap(({ root }) =>
    listFiles(root, /\.xcprivacy$/),
  );

  const violatingPaths = manifestPaths.filter((manifestPath) => {
    const manifest = readPlist(manifestPath);
    return (
      manifest.NSPrivacyTracking || manifest.NSPrivacyCollectedDataTypes?.length
    );
  });

  expect(manifestPaths).not.toEqual([]);
  expect(violatingPaths).toEqual([]);
});

test('the camera is the only permission that the app can request', () => {
  expect(readText('ios/Podfile')).toContain("setup_permissions(['Camera'])");
});

test('usage descriptions exist only for the camera and for Save Image', () => {
  expect(
    Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each([
  'UIFileSharingEnabled',
  'LSSupportsOpeningDocumentsInPlace',
  'UIBackgroundModes',
])('Info.plist does not set %s', (key) => {
  expect(infoPlist).not.toHaveProperty(key);
});
