import { createHash } from 'node:crypto';
import { constants, createReadStream, existsSync, mkdirSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';
import type {
  DirectoryEntry,
  FileSystem,
} from '../../src/services/DeviceServices';

/** Returns the directory that holds camera, resizer and renderer output. */
export function getTemporaryDirectory(rootDirectory: string): string {
  return resolve(rootDirectory, 'temporary');
}

/** Deletes the contents of `directory` and keeps the directory itself. */
export async function emptyDirectory(directory: string): Promise<void> {
  for (const name of await fs.readdir(directory)) {
    await fs.rm(join(directory, name), { recursive: true, force: true });
  }
}

async function readDirectory(path: string): Promise<DirectoryEntry[]> {
  const names = await fs.readdir(path);
  return Promise.all(
    names.map(async (name) => {
      const stats = await fs.stat(join(path, name));
      return { name, isDirectory: stats.isDirectory(), byteSize: stats.size };
    }),
  );
}

async function moveFile(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  if (existsSync(destinationPath)) {
    throw new Error(`destinationPath already exists: ${destinationPath}`);
  }
  await fs.rename(sourcePath, destinationPath);
}

async function readBase64(
  path: string,
  byteOffset: number,
  byteCount: number,
): Promise<string> {
  const file = await fs.open(path);
  try {
    const { size } = await file.stat();
    if (byteCount <= 0) {
      throw new RangeError(`byteCount must be positive, got ${byteCount}`);
    }
    if (byteOffset < 0 || byteOffset >= size) {
      throw new RangeError(
        `byteOffset ${byteOffset} is outside the ${size} bytes of ${path}`,
      );
    }
    const buffer = Buffer.alloc(Math.min(byteCount, size - byteOffset));
    const { bytesRead } = await file.read(buffer, 0, buffer.length, byteOffset);
    return buffer.toString('base64', 0, bytesRead);
  } finally {
    await file.close();
  }
}

async function computeSha256(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

/**
 * Creates a file system beneath `rootDirectory` that rejects whatever either
 * phone platform rejects.
 */
export function createDiskFileSystem(rootDirectory: string): FileSystem {
  const documentsDirectory = resolve(rootDirectory, 'documents');
  const cacheDirectory = resolve(rootDirectory, 'cache');
  const temporaryDirectory = getTemporaryDirectory(rootDirectory);
  mkdirSync(documentsDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });
  mkdirSync(temporaryDirectory, { recursive: true });

  return {
    documentsDirectory,
    cacheDirectory,
    exists: async (path) => existsSync(path),
    getByteSize: async (path) => (await fs.stat(path)).size,
    readDirectory,
    mkdir: async (path) => {
      await fs.mkdir(path, { recursive: true });
    },
    copyFile: (sourcePath, destinationPath) =>
      fs.copyFile(sourcePath, destinationPath, constants.COPYFILE_EXCL),
    moveFile,
    unlink: (path) => fs.rm(path, { recursive: true }),
    readBase64,
    writeBase64: (path, base64) => fs.writeFile(path, base64, 'base64'),
    appendBase64: (path, base64) => fs.appendFile(path, base64, 'base64'),
    computeSha256,
    getFreeByteCount: async () => {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    deleteTemporaryFiles: () => emptyDirectory(temporaryDirectory),
    getImageUri: (path) => pathToFileURL(path).href,
  };
}
