/**
 * Everything that the app needs from the device. The phone, the preview and
 * the tests each pass their own implementation to `App`.
 *
 * Every path is absolute and has no `file://` scheme.
 */
export interface DeviceServices {
  readonly application: Application;
  readonly camera: Camera;
  readonly clock: Clock;
  readonly fileSystem: FileSystem;
  readonly imageResizer: ImageResizer;
  readonly locale: Locale;
  readonly pdfRenderer: PdfRenderer;
  readonly sharing: Sharing;
  readonly storage: KeyValueStorage;
}

export interface Application {
  getVersion(): string;
  hideSplashScreen(): Promise<void>;
  /** Writes a handled error to the developer log, in debug builds only. */
  readonly logError: (error: unknown) => void;
}

export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export type CameraResult =
  /** `filePath` is a temporary file that the caller deletes. */
  | { readonly status: 'captured'; readonly filePath: string }
  | { readonly status: 'cancelled' | 'denied' | 'unavailable' };

export interface Camera {
  /** Reads the permission without showing a prompt. */
  checkPermission(): Promise<CameraPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /**
   * Resolves as soon as a confirmed shot is encoded, and rejects if the camera
   * fails. The file can be missing or invalid. Calls must not overlap.
   */
  takePhoto(): Promise<CameraResult>;
}

export interface Clock {
  getEpochMilliseconds(): number;
  /** The IANA name of the zone that the operating system reports now. */
  getTimeZone(): string;
}

export interface DirectoryEntry {
  readonly name: string;
  readonly isDirectory: boolean;
  /** Meaningful for files only. */
  readonly byteSize: number;
}

/** Writing, copying and moving require the parent directory to exist. */
export interface FileSystem {
  /** Private and durable. Its path can differ between launches. */
  readonly documentsDirectory: string;
  /** Private. The operating system can empty it at any time. */
  readonly cacheDirectory: string;
  exists(path: string): Promise<boolean>;
  /** Rejects if `path` does not exist. */
  getByteSize(path: string): Promise<number>;
  /** Rejects if `path` does not exist. */
  readDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Creates missing parents too, and excludes `path` from cloud backups. */
  mkdir(path: string): Promise<void>;
  /** Rejects on iOS if `destinationPath` exists. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Rejects on iOS if `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Recursive. Rejects if `path` does not exist. */
  unlink(path: string): Promise<void>;
  /**
   * Reads up to `byteCount` bytes. `byteCount` must be positive, and
   * `byteOffset` must be less than the file's size.
   */
  readBase64(
    path: string,
    byteOffset: number,
    byteCount: number,
  ): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  appendBase64(path: string, base64: string): Promise<void>;
  /** Returns the digest as 64 lowercase hexadecimal digits. */
  computeSha256(path: string): Promise<string>;
  /** Returns null if the device gives no valid reading. */
  getFreeByteCount(): Promise<number | null>;
  /**
   * Deletes the output that the camera, resizer and renderer left behind,
   * including that of a call in progress.
   */
  deleteTemporaryFiles(): Promise<void>;
  /** Returns a URI that `Image` can load. */
  getImageUri(path: string): string;
}

export interface ResizeRequest {
  readonly sourcePath: string;
  /** Pixel dimensions as stored, before `orientation` is applied. */
  readonly storedWidth: number;
  readonly storedHeight: number;
  /** EXIF orientation, 1 to 8. */
  readonly orientation: number;
  /** Greater than 0 and at most 1. */
  readonly scale: number;
  /** JPEG quality, 0 to 1. */
  readonly quality: number;
}

export interface ImageResizer {
  /**
   * Returns the path of a temporary JPEG that the caller moves or deletes.
   * iOS writes upright pixels. Android keeps the pixels unrotated and copies
   * the EXIF data, so read the dimensions and orientation from the result.
   */
  resizeImage(request: ResizeRequest): Promise<string>;
}

export interface Locale {
  /** The ISO 3166-1 alpha-2 code of the device's region. */
  getCountryCode(): string;
}

export interface RenderRequest {
  readonly html: string;
  readonly widthPoints: number;
  readonly heightPoints: number;
}

export interface PdfRenderer {
  /**
   * Returns the path of a temporary PDF that the caller moves or deletes.
   * An overlapping call rejects on Android. On iOS a call may never settle,
   * and it resolves even if the file could not be written.
   */
  renderPdf(request: RenderRequest): Promise<string>;
}

export type SharedMimeType = 'application/pdf' | 'image/jpeg';

/** Both methods resolve when the user cancels. */
export interface Sharing {
  /**
   * The recipient sees the file name of `path`, which must lie in the reports
   * or the copies directory. On Android the recipient can read the file after
   * this settles, and some recipients leave it pending.
   */
  shareFile(path: string, mimeType: SharedMimeType): Promise<void>;
  printFile(path: string, jobName: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Writes all `entries` in one transaction, or none of them. */
  multiSet(entries: Readonly<Record<string, string>>): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
