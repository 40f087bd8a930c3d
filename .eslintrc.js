const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage'];

const NODE_GLOBALS = ['Buffer', 'process'];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/image-editor',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-permissions',
  'react-native-print',
  'react-native-share',
].map((name) => ({
  name,
  message: 'Import device libraries only in src/services/native.',
}));

/** Each layer may import from the layers after it, never from those before. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['report'],
  ['images'],
  ['persistence'],
  ['theme', 'data', 'utils'],
  ['services', 'models'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  // Screens need the route types.
  except: ['./routes.ts'],
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'prettier'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'screenshots/', 'vendor/'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'parent', 'sibling', 'index'],
        'newlines-between': 'never',
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
    },
    {
      files: ['dev/**', 'test/**', 'scripts/**'],
      env: { node: true, browser: true, es2022: true },
    },
    {
      files: ['test/**'],
      env: { jest: true },
    },
    {
      files: ['{src,dev,scripts}/**/*.{ts,tsx,mts}'],
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              { target: './src', from: ['./dev', './test', './scripts'] },
            ],
          },
        ],
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map((name) => ({
            name,
            message: 'Asfound makes no network requests.',
          })),
          ...NODE_GLOBALS.map((name) => ({
            name,
            message: 'Node globals do not exist in Hermes.',
          })),
          ...BROWSER_GLOBALS.map((name) => ({
            name,
            message: 'Browser globals do not exist on a phone.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[...NETWORK_GLOBALS, 'downloadFile', 'uploadFiles', 'openURL'].map(
            (property) => ({
              property,
              message: 'Asfound makes no network requests.',
            }),
          ),
        ],
        'no-restricted-imports': [
          'error',
          {
            paths: [
              ...DEVICE_LIBRARIES,
              {
                name: 'react-native',
                importNames: ['Text', 'Alert'],
                message: 'Use Typography and Dialog from src/components.',
              },
            ],
            patterns: [
              {
                group: ['**/services/native/*'],
                message: 'Only index.js imports the native adapters.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/**/*.tsx'],
      rules: {
        // MobX names a component with `const Name = observer(function Name)`.
        '@typescript-eslint/no-shadow': 'off',
        // React Navigation takes header buttons as render functions.
        'react/no-unstable-nested-components': [
          'error',
          { allowAsProps: true },
        ],
      },
    },
    {
      files: ['src/services/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: '@dr.pogodin/react-native-fs',
                importNames: ['downloadFile', 'uploadFiles'],
                message: 'Asfound makes no network requests.',
              },
              {
                name: 'react-native-image-picker',
                importNames: ['launchImageLibrary'],
                message: 'Asfound never imports from the gallery.',
              },
            ],
          },
        ],
      },
    },
  ],
};
