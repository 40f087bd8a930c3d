import { ESLint } from 'eslint';
import { PROJECT_DIRECTORY } from '../native/support/projectFiles';

const NETWORK_MESSAGE = 'Asfound makes no network requests.';
const STORE_PATH = 'src/stores/example.ts';
const ADAPTER_PATH = 'src/services/native/example.ts';

const eslint = new ESLint({ cwd: PROJECT_DIRECTORY });

async function listLintErrors(code: string, filePath: string) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages
    .filter(({ severity }) => severity === 2)
    .map(({ message }) => message);
}

describe.each([STORE_PATH, ADAPTER_PATH])('in %s', (filePath) => {
  test.each([
    'fetch(url);',
    'globalThis.fetch(url);',
    'new XMLHttpRequest();',
    'new WebSocket(url);',
    'new EventSource(url);',
    'Linking.openURL(url);',
  ])('lint rejects %s', async (code) => {
    expect(await listLintErrors(code, filePath)).toContainEqual(
      expect.stringContaining(NETWORK_MESSAGE),
    );
  });
});

test.each(['downloadFile', 'uploadFiles'])(
  'lint rejects importing %s in an adapter',
  async (name) => {
    const code = `import { ${name} } from '@dr.pogodin/react-native-fs';`;

    expect(await listLintErrors(code, ADAPTER_PATH)).toContainEqual(
      expect.stringContaining(NETWORK_MESSAGE),
    );
  },
);

test('lint rejects importing the gallery picker in an adapter', async () => {
  const code =
    "import { launchImageLibrary } from 'react-native-image-picker';";

  expect(await listLintErrors(code, ADAPTER_PATH)).toContainEqual(
    expect.stringContaining('Asfound never imports from the gallery.'),
  );
});

test('lint rejects importing a device library outside the adapters', async () => {
  const code = "import { exists } from '@dr.pogodin/react-native-fs';";

  expect(await listLintErrors(code, STORE_PATH)).toContainEqual(
    expect.stringContaining(
      'Import device libraries only in src/services/native.',
    ),
  );
});
