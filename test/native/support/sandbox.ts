import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

const rootDirectory = path.join(tmpdir(), `asfound-sandbox-${randomUUID()}`);

/** The app's private directories, named as on the platform under test. */
export const sandbox = isIos
  ? {
      documents: `${rootDirectory}/Documents`,
      cache: `${rootDirectory}/Library/Caches`,
      temporary: `${rootDirectory}/tmp/`,
    }
  : {
      documents: `${rootDirectory}/files`,
      cache: `${rootDirectory}/cache`,
      temporary: `${rootDirectory}/cache`,
    };

export function createSandbox() {
  Object.values(sandbox).forEach((directory) =>
    mkdirSync(directory, { recursive: true }),
  );
}

export function deleteSandbox() {
  rmSync(rootDirectory, { recursive: true, force: true });
}

/** Formatted as Foundation formats a UUID. */
export function createUppercaseUuid() {
  return randomUUID().toUpperCase();
}
