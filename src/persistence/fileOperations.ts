import type { DirectoryEntry, FileSystem } from '../services/DeviceServices';

export async function deleteIfExists(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  if (await fileSystem.exists(path)) {
    await fileSystem.unlink(path);
  }
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createParentDirectory(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  return fileSystem.mkdir(getParentDirectory(path));
}

export async function readDirectoryIfExists(
  fileSystem: FileSystem,
  path: string,
): Promise<DirectoryEntry[]> {
  return (await fileSystem.exists(path)) ? fileSystem.readDirectory(path) : [];
}

export async function getDirectoryByteSize(
  fileSystem: FileSystem,
  path: string,
): Promise<number> {
  let byteSize = 0;
  for (const entry of await readDirectoryIfExists(fileSystem, path)) {
    byteSize += entry.isDirectory
      ? await getDirectoryByteSize(fileSystem, `${path}/${entry.name}`)
      : entry.byteSize;
  }
  return byteSize;
}
