import {
  getParentDirectory,
  readDirectoryIfExists,
} from '../persistence/fileOperations';
import type { FileSystem } from '../services/DeviceServices';

/**
 * Returns the size of each file in `paths`, or 0 for one that does not exist.
 * It lists each parent directory once instead of making a native call a file.
 */
export async function readByteSizes(
  fileSystem: FileSystem,
  paths: readonly string[],
): Promise<number[]> {
  const directories = new Set(paths.map(getParentDirectory));
  const byteSizesByPath = new Map<string, number>();
  for (const directory of directories) {
    for (const entry of await readDirectoryIfExists(fileSystem, directory)) {
      byteSizesByPath.set(`${directory}/${entry.name}`, entry.byteSize);
    }
  }
  return paths.map((path) => byteSizesByPath.get(path) ?? 0);
}
