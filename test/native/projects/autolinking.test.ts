import { readdirSync } from 'node:fs';
import {
  listAutolinkedLibraries,
  readJson,
  resolvePath,
} from '../support/projectFiles';

const libraries = listAutolinkedLibraries();

function hasNativeCode(packageName: string) {
  return readdirSync(resolvePath(`node_modules/${packageName}`)).includes(
    'android',
  );
}

test.each(['android', 'ios'] as const)(
  'autolinking lists every native dependency for %s',
  (platform) => {
    const expectedNames = Object.keys(
      readJson('package.json').dependencies,
    ).filter(hasNativeCode);

    const linkedNames = libraries
      .filter(({ platforms }) => platforms[platform])
      .map(({ name }) => name);

    expect(linkedNames.sort()).toEqual(expectedNames.sort());
  },
);
