const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  'mobx[^/]*',
  'p-limit',
  'uuid',
  'yocto-queue',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
];

const reactNativeProject = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
  transformIgnorePatterns,
};

const DEVICE_TEST_DIRECTORY = '<rootDir>/test/native/device/';

/** Runs the real adapters and libraries over fakes of the native modules. */
function createDeviceProject(platform) {
  return {
    ...reactNativeProject,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: [`${DEVICE_TEST_DIRECTORY}*.test.ts`],
    setupFilesAfterEnv: [
      ...reactNativeProject.setupFilesAfterEnv,
      '<rootDir>/test/native/support/setUpNativeModules.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      // Tests that render the app.
      ...reactNativeProject,
      displayName: 'screens',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
    },
    {
      // Tests of stores, files, reports and tooling, which render nothing.
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: [DEVICE_TEST_DIRECTORY],
      transformIgnorePatterns,
    },
    createDeviceProject('android'),
    createDeviceProject('ios'),
  ],
};
