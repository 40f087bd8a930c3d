import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { basename, join, sep } from 'node:path';
import { findChromiumPath } from '../../node/chromium';
import { createChromiumPdfRenderer } from '../../node/chromiumPdfRenderer';
import {
  createDiskFileSystem,
  emptyDirectory,
  getTemporaryDirectory,
} from '../../node/diskFileSystem';
import { createSharpImageResizer } from '../../node/sharpImageResizer';
import { type DeviceApi, TEMPORARY_DIRECTORY } from '../deviceApi';
import type { CameraSources } from './cameraSources';
import { createDiskStorage } from './diskStorage';

/** The server side of one simulated phone. */
export interface Device {
  readonly api: DeviceApi;
  /** Maps a browser-side path to the disk. Throws if it leaves the device. */
  resolvePath(path: string): string;
  close(): Promise<void>;
}

export function getChromiumError(): string | null {
  try {
    findChromiumPath();
    return null;
  } catch (error) {
    return (error as Error).message;
  }
}

function getTemporaryPath(diskPath: string): string {
  return `${TEMPORARY_DIRECTORY}/${basename(diskPath)}`;
}

export function createDevice(
  rootDirectory: string,
  cameraSources: CameraSources,
): Device {
  const files = createDiskFileSystem(rootDirectory);
  const storage = createDiskStorage(join(rootDirectory, 'storage.json'));
  const temporaryDirectory = getTemporaryDirectory(rootDirectory);
  const imageResizer = createSharpImageResizer(temporaryDirectory);
  const pdfRenderer = createChromiumPdfRenderer(temporaryDirectory);

  function resolvePath(path: string): string {
    const diskPath = join(rootDirectory, path);
    if (!diskPath.startsWith(rootDirectory + sep)) {
      throw new Error(`path is outside the device's directory: ${path}`);
    }
    return diskPath;
  }

  const api: DeviceApi = {
    ...storage,
    exists: (path) => files.exists(resolvePath(path)),
    getByteSize: (path) => files.getByteSize(resolvePath(path)),
    readDirectory: (path) => files.readDirectory(resolvePath(path)),
    mkdir: (path) => files.mkdir(resolvePath(path)),
    copyFile: (sourcePath, destinationPath) =>
      files.copyFile(resolvePath(sourcePath), resolvePath(destinationPath)),
    moveFile: (sourcePath, destinationPath) =>
      files.moveFile(resolvePath(sourcePath), resolvePath(destinationPath)),
    unlink: (path) => files.unlink(resolvePath(path)),
    readBase64: (path, byteOffset, byteCount) =>
      files.readBase64(resolvePath(path), byteOffset, byteCount),
    writeBase64: (path, base64) => files.writeBase64(resolvePath(path), base64),
    appendBase64: (path, base64) =>
      files.appendBase64(resolvePath(path), base64),
    computeSha256: (path) => files.computeSha256(resolvePath(path)),
    getFreeByteCount: files.getFreeByteCount,
    deleteTemporaryFiles: files.deleteTemporaryFiles,
    resizeImage: (request) =>
      imageResizer
        .resizeImage({
          ...request,
          sourcePath: resolvePath(request.sourcePath),
        })
        .then(getTemporaryPath),
    renderPdf: (request) =>
      pdfRenderer.renderPdf(request).then(getTemporaryPath),
    listCameraSources: cameraSources.listNames,
    async captureCameraSource(sourceName, maxLongEdgePixels) {
      const path = `${TEMPORARY_DIRECTORY}/${randomUUID()}.jpg`;
      const jpeg = await cameraSources.encodeJpeg(
        sourceName,
        maxLongEdgePixels,
      );
      await writeFile(resolvePath(path), jpeg);
      return path;
    },
    getChromiumError: async () => getChromiumError(),
    clearCache: () => emptyDirectory(files.cacheDirectory),
    async eraseDevice() {
      await storage.multiRemove(await storage.getAllKeys());
      await emptyDirectory(files.documentsDirectory);
      await emptyDirectory(files.cacheDirectory);
      await emptyDirectory(temporaryDirectory);
    },
  };

  return { api, resolvePath, close: pdfRenderer.close };
}
