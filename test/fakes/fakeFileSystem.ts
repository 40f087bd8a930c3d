import { createHash } from 'node:crypto';
import type { FileSystem } from '../../src/services/DeviceServices';
import type { FakeDisk } from './FakeDisk';
import type { FakeProcess } from './FakeProcess';

export function computeSha256(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function createFakeFileSystem(
  disk: FakeDisk,
  appProcess: FakeProcess,
): FileSystem {
  const createCall = appProcess.createCall.bind(appProcess);
  return {
    documentsDirectory: disk.documentsDirectory,
    cacheDirectory: disk.cacheDirectory,
    exists: createCall('fileSystem.exists', (path) => disk.exists(path)),
    getByteSize: createCall(
      'fileSystem.getByteSize',
      (path) => disk.readFile(path).length,
    ),
    readDirectory: createCall('fileSystem.readDirectory', (path) =>
      disk.readDirectory(path),
    ),
    mkdir: createCall('fileSystem.mkdir', (path) => disk.createDirectory(path)),
    copyFile: createCall('fileSystem.copyFile', (sourcePath, destinationPath) =>
      disk.copyFile(sourcePath, destinationPath),
    ),
    moveFile: createCall('fileSystem.moveFile', (sourcePath, destinationPath) =>
      disk.move(sourcePath, destinationPath),
    ),
    unlink: createCall('fileSystem.unlink', (path) => disk.delete(path)),
    readBase64: createCall(
      'fileSystem.readBase64',
      (path, byteOffset, byteCount) =>
        readBase64(disk.readFile(path), byteOffset, byteCount),
    ),
    writeBase64: createCall('fileSystem.writeBase64', (path, base64) =>
      disk.writeFile(path, Buffer.from(base64, 'base64')),
    ),
    appendBase64: createCall('fileSystem.appendBase64', (path, base64) =>
      disk.appendFile(path, Buffer.from(base64, 'base64')),
    ),
    computeSha256: createCall('fileSystem.computeSha256', (path) =>
      computeSha256(disk.readFile(path)),
    ),
    getFreeByteCount: createCall('fileSystem.getFreeByteCount', () =>
      disk.reportsFreeSpace ? disk.freeByteCount : null,
    ),
    deleteTemporaryFiles: createCall('fileSystem.deleteTemporaryFiles', () =>
      disk.emptyDirectory(disk.temporaryDirectory),
    ),
    getImageUri: (path) => `file://${path}`,
  };
}

function readBase64(
  bytes: Buffer,
  byteOffset: number,
  byteCount: number,
): string {
  if (byteCount <= 0 || byteOffset < 0 || byteOffset >= bytes.length) {
    throw new RangeError(
      `Cannot read byteCount ${byteCount} at byteOffset ${byteOffset} of ${bytes.length} bytes`,
    );
  }
  return bytes.toString('base64', byteOffset, byteOffset + byteCount);
}
