import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives each test of the calling file an empty directory at `path`. */
export function setUpTemporaryDirectory() {
  const directory = { path: '' };
  beforeEach(() => {
    directory.path = mkdtempSync(join(tmpdir(), 'asfound-test-'));
  });
  afterEach(() => rmSync(directory.path, { recursive: true }));
  return directory;
}
