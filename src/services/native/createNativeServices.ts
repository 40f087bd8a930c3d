import type { DeviceServices } from '../DeviceServices';
import { createNativeStorage } from './createNativeStorage';
import { nativeApplication } from './nativeApplication';
import { nativeCamera } from './nativeCamera';
import { nativeClock } from './nativeClock';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeImageResizer } from './nativeImageResizer';
import { nativeLocale } from './nativeLocale';
import { nativePdfRenderer } from './nativePdfRenderer';
import { nativeSharing } from './nativeSharing';

export function createNativeServices(): DeviceServices {
  return {
    application: nativeApplication,
    camera: nativeCamera,
    clock: nativeClock,
    fileSystem: nativeFileSystem,
    imageResizer: nativeImageResizer,
    locale: nativeLocale,
    pdfRenderer: nativePdfRenderer,
    sharing: nativeSharing,
    storage: createNativeStorage(),
  };
}
