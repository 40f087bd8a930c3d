import { version } from '../../../package.json';
import type {
  DeviceServices,
  RenderRequest,
} from '../../../src/services/DeviceServices';
import { getConditions } from '../conditions';
import { consumeFault, throwPendingFault } from '../faults';
import type { Fault } from '../PreviewControls';
import { camera } from './camera';
import { clock } from './clock';
import { remoteServices } from './remoteServices';
import { sharing } from './sharing';

type AsyncFunction<Parameters extends unknown[], Result> = (
  ...parameters: Parameters
) => Promise<Result>;

const { fileSystem, imageResizer, pdfRenderer, storage } = remoteServices;

async function sleep(milliseconds: number): Promise<void> {
  // Browsers throttle even a zero timeout in a background tab.
  if (milliseconds > 0) {
    await new Promise((resolve) => setTimeout(resolve, milliseconds));
  }
}

function addFault<Parameters extends unknown[], Result>(
  fault: Fault,
  operation: AsyncFunction<Parameters, Result>,
): AsyncFunction<Parameters, Result> {
  return async (...parameters) => {
    throwPendingFault(fault);
    return operation(...parameters);
  };
}

function addFileDelay<Parameters extends unknown[], Result>(
  operation: AsyncFunction<Parameters, Result>,
): AsyncFunction<Parameters, Result> {
  return async (...parameters) => {
    await sleep(getConditions().fileDelayMilliseconds);
    return operation(...parameters);
  };
}

async function renderPdf(request: RenderRequest): Promise<string> {
  if (consumeFault('pdfRenderHang')) {
    return new Promise(() => {});
  }
  await sleep(getConditions().renderDelayMilliseconds);
  return pdfRenderer.renderPdf(request);
}

/** The stand-ins that the preview passes to `App`. */
export const previewServices: DeviceServices = {
  application: {
    getVersion: () => version,
    hideSplashScreen: async () => document.getElementById('splash')?.remove(),
    logError: (error) => console.error(error),
  },
  camera,
  clock,
  fileSystem: {
    ...fileSystem,
    copyFile: addFileDelay(addFault('fileWrite', fileSystem.copyFile)),
    moveFile: addFileDelay(addFault('fileWrite', fileSystem.moveFile)),
    writeBase64: addFileDelay(addFault('fileWrite', fileSystem.writeBase64)),
    appendBase64: addFileDelay(addFault('fileWrite', fileSystem.appendBase64)),
    computeSha256: addFileDelay(fileSystem.computeSha256),
    getFreeByteCount: async () =>
      getConditions().freeByteCount ?? fileSystem.getFreeByteCount(),
  },
  imageResizer: { resizeImage: addFileDelay(imageResizer.resizeImage) },
  locale: { getCountryCode: () => getConditions().countryCode },
  pdfRenderer: { renderPdf: addFault('pdfRender', renderPdf) },
  sharing: {
    shareFile: addFault('share', sharing.shareFile),
    printFile: addFault('share', sharing.printFile),
  },
  storage: {
    ...storage,
    multiSet: addFault('storageWrite', storage.multiSet),
    multiRemove: addFault('storageWrite', storage.multiRemove),
  },
};
