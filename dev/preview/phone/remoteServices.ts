import type { DeviceServices } from '../../../src/services/DeviceServices';
import { CACHE_DIRECTORY, DOCUMENTS_DIRECTORY } from '../deviceApi';
import { device, getFileUrl } from '../deviceClient';

/** The services that run on the server, unaffected by conditions and faults. */
export const remoteServices: Pick<
  DeviceServices,
  'fileSystem' | 'imageResizer' | 'pdfRenderer' | 'storage'
> = {
  fileSystem: {
    documentsDirectory: DOCUMENTS_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    exists: device.exists,
    getByteSize: device.getByteSize,
    readDirectory: device.readDirectory,
    mkdir: device.mkdir,
    copyFile: device.copyFile,
    moveFile: device.moveFile,
    unlink: device.unlink,
    readBase64: device.readBase64,
    writeBase64: device.writeBase64,
    appendBase64: device.appendBase64,
    computeSha256: device.computeSha256,
    getFreeByteCount: device.getFreeByteCount,
    deleteTemporaryFiles: device.deleteTemporaryFiles,
    getImageUri: getFileUrl,
  },
  imageResizer: { resizeImage: device.resizeImage },
  pdfRenderer: { renderPdf: device.renderPdf },
  storage: {
    getItem: device.getItem,
    multiSet: device.multiSet,
    multiRemove: device.multiRemove,
    getAllKeys: device.getAllKeys,
  },
};
