import type { CameraPermission } from '../../src/services/DeviceServices';

/** A failure that affects the next matching call only. */
export type Fault =
  'storageWrite' | 'fileWrite' | 'pdfRender' | 'pdfRenderHang' | 'share';

/** The state of the simulated phone, apart from the app's own data. */
export interface Conditions {
  /** `prompt` means that the system has not asked the user yet. */
  readonly cameraAccess: CameraPermission | 'prompt';
  /** The source that the viewfinder shows next, modulo the source count. */
  readonly cameraSourceIndex: number;
  readonly clockOffsetMilliseconds: number;
  /** An IANA name, or null for the browser's zone. */
  readonly timeZone: string | null;
  /** Selects the paper size. */
  readonly countryCode: string;
  readonly colorScheme: 'system' | 'light' | 'dark';
  /** The system's text size. Takes effect at the next launch. */
  readonly fontScale: number;
  /** Null reports the disk's real free space. */
  readonly freeByteCount: number | null;
  /** Added to every file write, hash and resize. */
  readonly fileDelayMilliseconds: number;
  readonly renderDelayMilliseconds: number;
  readonly pendingFaults: readonly Fault[];
}

export interface PhotoSelector {
  /** Defaults to the newest inspection that has photos. */
  readonly inspectionTitle?: string;
  /** In capture sequence; negative counts from the end. Defaults to -1. */
  readonly photoIndex?: number;
}

/**
 * `window.previewControls` on the phone page. Apart from the conditions, the
 * clock and the faults, a change bypasses the running app: relaunch to see it.
 */
export interface PreviewControls {
  getConditions(): Conditions;
  setConditions(changes: Partial<Conditions>): void;
  /** The clock runs on from `instant`, an ISO 8601 time. */
  setClock(instant: string, timeZone?: string): void;
  injectFault(fault: Fault): void;

  /** Adds a vehicle, a finalized move-in, its follow-up and a parcel. */
  loadSampleData(): Promise<void>;
  /** Adds `inspectionCount` inspections without photos. */
  seedInspections(inspectionCount: number): Promise<void>;
  /** Adds one open house inspection with `photoCount` small photos. */
  seedPhotos(photoCount: number): Promise<void>;

  removePhotoFile(selector?: PhotoSelector): Promise<void>;
  /** Changes the original's bytes and leaves it a valid JPEG. */
  alterPhotoFile(selector?: PhotoSelector): Promise<void>;
  /** Removes the PDF of the newest report. */
  removeReportFile(): Promise<void>;
  clearCache(): Promise<void>;
  /** Replaces the value of the `inspections` key with invalid JSON. */
  corruptInspections(): Promise<void>;
  /** Marks the data as written by a later release. */
  raiseSchemaVersion(): Promise<void>;
  /** Erases all data and restores the default conditions. */
  reset(): Promise<void>;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
