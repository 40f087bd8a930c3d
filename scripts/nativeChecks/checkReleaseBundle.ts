import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runReactNative } from './runReactNative';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const REQUIRED_MODULE = 'src/services/native/createNativeServices.ts';
const FORBIDDEN_MODULE_PATTERN =
  /^(dev|scripts|test|node_modules\/(react-dom|react-native-web))\//;

interface IndexSourceMap {
  readonly sections: readonly {
    readonly map: { readonly sources: string[] };
  }[];
}

/** Returns the byte size of the bundle's Hermes bytecode. */
export function checkReleaseBundle(
  platform: 'android' | 'ios',
  outputDirectory: string,
): number {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  // As in the Gradle and Xcode release builds, which leave minifying to hermesc.
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(outputDirectory, platform),
  });

  const modulePaths = readModulePaths(sourceMapPath);
  assert.ok(
    modulePaths.includes(REQUIRED_MODULE),
    `The ${platform} bundle lacks ${REQUIRED_MODULE}`,
  );
  assert.deepEqual(
    modulePaths.filter((modulePath) =>
      FORBIDDEN_MODULE_PATTERN.test(modulePath),
    ),
    [],
  );
  return statSync(compileBytecode(bundlePath)).size;
}

/** Returns paths relative to the project directory. */
function readModulePaths(sourceMapPath: string): string[] {
  const { sections }: IndexSourceMap = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sections
    .flatMap(({ map }) => map.sources)
    .map((source) => path.relative('.', source).replaceAll(path.sep, '/'));
}

function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  return bytecodePath;
}
