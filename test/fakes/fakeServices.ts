import { createMemoryStorage } from '../../dev/node/memoryStorage';
import type {
  DeviceServices,
  KeyValueStorage,
  ResizeRequest,
} from '../../src/services/DeviceServices';
import type { FakeDevice } from './FakeDevice';
import type { FakeDisk } from './FakeDisk';
import { createFakeFileSystem } from './fakeFileSystem';
import { resizeJpeg } from './fakeJpeg';
import { createBlankPdf } from './fakePdf';
import type { FakeProcess } from './FakeProcess';

/** Creates the services through which `appProcess` reaches `device`. */
export function createFakeServices(
  device: FakeDevice,
  appProcess: FakeProcess,
): DeviceServices {
  const { camera, clock, disk } = device;
  const createCall = appProcess.createCall.bind(appProcess);
  return {
    application: {
      getVersion: () => '1.0.0',
      hideSplashScreen: createCall('application.hideSplashScreen', () => {}),
      logError: (error) => {
        if (appProcess.isAlive) {
          device.loggedErrors.push(error);
        }
      },
    },
    camera: {
      checkPermission: createCall('camera.checkPermission', () =>
        camera.checkPermission(),
      ),
      requestPermission: createCall('camera.requestPermission', () =>
        camera.requestPermission(),
      ),
      openSettings: createCall('camera.openSettings', () => {}),
      takePhoto: createCall('camera.takePhoto', () => camera.takePhoto()),
    },
    clock,
    fileSystem: createFakeFileSystem(disk, appProcess),
    imageResizer: {
      resizeImage: createCall('imageResizer.resizeImage', (request) =>
        resizeImage(disk, request),
      ),
    },
    locale: { getCountryCode: () => device.countryCode },
    pdfRenderer: {
      renderPdf: createCall('pdfRenderer.renderPdf', (request) => {
        device.renderRequests.push(request);
        return disk.writeTemporaryFile('pdf', createBlankPdf(request));
      }),
    },
    sharing: {
      shareFile: createCall('sharing.shareFile', (path, mimeType) => {
        device.sharedFiles.push({ path, mimeType, bytes: disk.readFile(path) });
      }),
      printFile: createCall('sharing.printFile', (path, jobName) => {
        device.printedFiles.push({ path, jobName, bytes: disk.readFile(path) });
      }),
    },
    storage: createFakeStorage(device, appProcess),
  };
}

function createFakeStorage(
  { disk, storedValues }: FakeDevice,
  appProcess: FakeProcess,
): KeyValueStorage {
  const storage = createMemoryStorage(storedValues);
  const createCall = appProcess.createCall.bind(appProcess);
  const assertDiskNotFull = (): void => {
    if (disk.freeByteCount === 0) {
      throw new Error('SQLITE_FULL: the disk is full');
    }
  };
  return {
    getItem: createCall('storage.getItem', storage.getItem),
    getAllKeys: createCall('storage.getAllKeys', storage.getAllKeys),
    multiSet: createCall('storage.multiSet', (entries) => {
      assertDiskNotFull();
      return storage.multiSet(entries);
    }),
    multiRemove: createCall('storage.multiRemove', (keys) => {
      assertDiskNotFull();
      return storage.multiRemove(keys);
    }),
  };
}

/** As on Android, the pixels stay unrotated and the EXIF data is copied. */
function resizeImage(
  disk: FakeDisk,
  { sourcePath, storedWidth, storedHeight, scale }: ResizeRequest,
): string {
  if (!(scale > 0 && scale <= 1)) {
    throw new RangeError(`scale must be in (0, 1], got ${scale}`);
  }
  const copy = resizeJpeg(
    disk.readFile(sourcePath),
    Math.max(1, Math.round(storedWidth * scale)),
    Math.max(1, Math.round(storedHeight * scale)),
  );
  return disk.writeTemporaryFile('jpg', copy);
}
