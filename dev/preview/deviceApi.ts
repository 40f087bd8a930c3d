import type {
  FileSystem,
  ImageResizer,
  KeyValueStorage,
  PdfRenderer,
} from '../../src/services/DeviceServices';

/** Browser-side paths. The server maps them into one device's directory. */
export const DOCUMENTS_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';
export const TEMPORARY_DIRECTORY = '/temporary';

export const MAX_LONG_EDGE_PIXELS = 4096;

/** The methods that the browser calls on the preview's server. */
export interface DeviceApi
  extends
    Omit<FileSystem, 'documentsDirectory' | 'cacheDirectory' | 'getImageUri'>,
    KeyValueStorage,
    ImageResizer,
    PdfRenderer {
  /** Returns the file names of the scenes or sample photos, sorted. */
  listCameraSources(): Promise<string[]>;
  /** Writes a temporary JPEG of `sourceName` and returns its path. */
  captureCameraSource(
    sourceName: string,
    maxLongEdgePixels: number,
  ): Promise<string>;
  /** Returns what to install if Chromium is missing, otherwise null. */
  getChromiumError(): Promise<string | null>;
  clearCache(): Promise<void>;
  /** Deletes every key and file, like a reinstall. */
  eraseDevice(): Promise<void>;
}

/**
 * Calls travel as this custom event on Vite's WebSocket, which is several
 * times faster than HTTP and accepts connections from the preview's pages only.
 */
export const DEVICE_CALL_EVENT = 'device:call';

export interface DeviceCall {
  readonly callId: number;
  readonly deviceId: string;
  readonly methodName: keyof DeviceApi;
  readonly parameters: readonly unknown[];
}

export interface DeviceResponse {
  readonly callId: number;
  readonly result?: unknown;
  /** Set if the method rejected. */
  readonly errorMessage?: string;
}
