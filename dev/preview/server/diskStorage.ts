import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { KeyValueStorage } from '../../../src/services/DeviceServices';
import { createMemoryStorage } from '../../node/memoryStorage';

/** Creates a key-value store that saves to `filePath` after every change. */
export function createDiskStorage(filePath: string): KeyValueStorage {
  const values = new Map<string, string>(
    existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : [],
  );
  const memoryStorage = createMemoryStorage(values);

  function saveValues(): void {
    writeFileSync(`${filePath}.partial`, JSON.stringify([...values]));
    renameSync(`${filePath}.partial`, filePath);
  }

  return {
    ...memoryStorage,
    multiSet: (entries) => memoryStorage.multiSet(entries).then(saveValues),
    multiRemove: (keys) => memoryStorage.multiRemove(keys).then(saveValues),
  };
}
